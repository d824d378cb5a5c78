import { Badge, Button, Card, SegmentedControl, StatusDot, Text } from '@airmark/ui';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CHANGEOVER_SCRIPT } from '../scripts';
import type { Simulator } from '../simulator';
import { styles } from '../styles';

const SPEED_OPTIONS = [
  { value: 'quick', label: 'Quick' },
  { value: 'realTime', label: 'Real time' },
] as const;

type PlaybackCardProps = { simulator: Simulator };

export function PlaybackCard({ simulator }: PlaybackCardProps): ReactElement {
  const { mat, player } = simulator;
  const { speed, isPlaying, isOnMat } = useStore(player.store);
  const message = useStore(simulator.messageStore);
  const connectedMat = useStore(mat.store, state =>
    state.nearbyMats.find(({ id }) => id === state.connectedMatId),
  );

  return (
    <Card style={styles.playbackCard}>
      <View style={styles.row}>
        <StatusDot color={connectedMat ? 'success' : 'muted'} />
        <Text variant="bodyStrong" style={styles.rowFill}>
          {connectedMat?.name ?? 'No mat connected'}
        </Text>
        <Badge tone={isOnMat ? 'accent' : 'neutral'} label={isOnMat ? 'Contact' : 'No contact'} />
      </View>
      <Text role="status" variant="caption" color="muted" style={styles.playbackMessage}>
        {message}
      </Text>
      {isPlaying ? (
        <Button size="medium" variant="soft" icon={Square} label="Stop" onPress={player.stop} />
      ) : (
        <Button size="medium" icon={Play} label="Play whole set" onPress={simulator.playSet} />
      )}
      <View style={styles.row}>
        <View style={styles.rowFill}>
          <Button size="small" variant="secondary" label="One jump" onPress={simulator.playJump} />
        </View>
        <View style={styles.rowFill}>
          <Button
            size="small"
            variant="secondary"
            label="Changeover"
            onPress={() => player.play(CHANGEOVER_SCRIPT)}
          />
        </View>
      </View>
      <SegmentedControl
        label="Playback speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={value => player.store.setState({ speed: value })}
      />
    </Card>
  );
}
