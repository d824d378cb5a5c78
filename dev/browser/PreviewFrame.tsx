import '../../apps/mobile/global.css';

import { SegmentedControl } from '@airmark/ui';
import type { Simulator } from '@dev/simulator/simulator';
import { SimulatorPanel } from '@dev/simulator/SimulatorPanel';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const PHONE_SIZE = { width: 390, height: 844 };
const DEVICE_OPTIONS = [
  { label: 'Phone', value: PHONE_SIZE },
  { label: 'Small', value: { width: 320, height: 568 } },
  { label: 'Landscape', value: { width: 844, height: 390 } },
  { label: 'Tablet', value: { width: 1180, height: 820 } },
];
const MARGIN = 24;
const SIDEBAR_WIDTH = 368;

type PreviewFrameProps = { simulator: Simulator };

/** Shows the app in a frame of a device's size, with the simulator beside it. */
export function PreviewFrame({ simulator }: PreviewFrameProps): ReactElement {
  const [deviceSize, setDeviceSize] = useState(PHONE_SIZE);
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    1,
    (width - SIDEBAR_WIDTH - 4 * MARGIN) / deviceSize.width,
    (height - 2 * MARGIN) / deviceSize.height,
  );

  return (
    <View className="bg-inset" style={styles.page}>
      <View
        style={[
          styles.device,
          { width: deviceSize.width * scale, height: deviceSize.height * scale },
        ]}
      >
        <iframe
          title="Airmark"
          src={`/?framed&${window.location.search.slice(1)}`}
          style={{ ...deviceSize, flexShrink: 0, border: 0, scale, transformOrigin: 'top left' }}
        />
      </View>
      <View style={styles.sidebar}>
        <SegmentedControl
          label="Device"
          options={DEVICE_OPTIONS}
          value={deviceSize}
          onChange={setDeviceSize}
        />
        <SimulatorPanel simulator={simulator} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * MARGIN,
    padding: MARGIN,
  },
  device: {
    overflow: 'hidden',
    borderRadius: 44,
    boxShadow: '0 0 0 8px #000, 0 24px 60px rgba(0, 0, 0, 0.3)',
  },
  sidebar: { width: SIDEBAR_WIDTH, maxHeight: '100%', gap: 8 },
});
