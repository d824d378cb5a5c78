import { Chip } from '@airmark/ui';
import type { FakeMat } from '@dev/fakes/mat/fakeMat';
import type { FakeMatState } from '@dev/fakes/mat/fakeMatState';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Simulator } from '../simulator';
import { ControlGroup } from './ControlGroup';

const LOW_BATTERY_PERCENT = 9;

type MatCondition = {
  label: string;
  isActive: (state: FakeMatState) => boolean;
  setActive: (mat: FakeMat, isActive: boolean) => void;
};

const MAT_CONDITIONS: MatCondition[] = [
  {
    label: 'Out of range',
    isActive: state => !state.isInRange,
    setActive: (mat, isActive) => mat.setInRange(!isActive),
  },
  {
    label: 'Bluetooth off',
    isActive: state => state.bluetoothState === 'poweredOff',
    setActive: (mat, isActive) => mat.setBluetoothState(isActive ? 'poweredOff' : 'ready'),
  },
  {
    label: 'Permission denied',
    isActive: state => state.bluetoothState === 'permissionDenied',
    setActive: (mat, isActive) => mat.setBluetoothState(isActive ? 'permissionDenied' : 'ready'),
  },
  {
    label: 'Location off',
    isActive: state => state.scanFailure === 'locationOff',
    setActive: (mat, isActive) => mat.setScanFailure(isActive ? 'locationOff' : null),
  },
  {
    label: 'Mat refuses',
    isActive: state => state.isConnectionFailing,
    setActive: (mat, isActive) => mat.setConnectionFailure(isActive),
  },
  {
    label: 'Low battery',
    isActive: state => state.batteryPercent === LOW_BATTERY_PERCENT,
    setActive: (mat, isActive) =>
      mat.setBatteryPercent(
        isActive ? LOW_BATTERY_PERCENT : mat.store.getInitialState().batteryPercent,
      ),
  },
];

type ConditionControlsProps = { simulator: Simulator };

export function ConditionControls({
  simulator: { mat, connectivity },
}: ConditionControlsProps): ReactElement {
  const state = useStore(mat.store);
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);

  return (
    <ControlGroup title="Hold a condition">
      <Chip
        role="checkbox"
        label="No network"
        isSelected={!isOnline}
        onPress={() => connectivity.setOnline(!isOnline)}
      />
      {MAT_CONDITIONS.map(({ label, isActive, setActive }) => (
        <Chip
          key={label}
          role="checkbox"
          label={label}
          isSelected={isActive(state)}
          onPress={() => setActive(mat, !isActive(state))}
        />
      ))}
    </ControlGroup>
  );
}
