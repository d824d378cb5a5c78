import { ListGroup, SectionHeader } from '@airmark/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { isJumpExcluded } from '@/domain/metrics/countedJumps';
import { getTargetStatus } from '@/domain/targets/targets';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { SetView } from '../useSetView';
import { JumpRow } from './JumpRow';
import { PendingFlightRow } from './PendingFlightRow';
import { useDeleteJump } from './useDeleteJump';

type JumpListProps = { view: SetView; isSetComplete: boolean; title: string | undefined };

/** A running set lists its newest jump first, and a complete set its oldest. */
export function JumpList({ view, isSetComplete, title }: JumpListProps): ReactElement | null {
  const { units } = useMetricFormat();
  const deleteJump = useDeleteJump();
  const pendingFlights = useLiveSessionState(useShallow(state => state.pendingFlights));
  const { jumps, protocol, targets, personalBest } = view;

  const rows = [
    ...jumps.map(jump => (
      <JumpRow
        key={jump.id}
        jump={jump}
        protocol={protocol}
        targetStatus={getTargetStatus(targets, jump, units)}
        isPersonalBest={jump.id === personalBest?.jumpId}
        isExcluded={isJumpExcluded(jump, protocol)}
        onDelete={deleteJump}
      />
    )),
    ...pendingFlights.map(flight => (
      <PendingFlightRow key={`pending/${flight.id}`} flight={flight} />
    )),
  ];
  if (rows.length === 0) return null;
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <ListGroup>{isSetComplete ? rows : rows.reverse()}</ListGroup>
    </View>
  );
}
