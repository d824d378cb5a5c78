import { useState, type ReactElement } from 'react';

import type { CurrentSet } from '@/stores/liveSessionStore';

import { QueueSheet } from './QueueSheet';
import { WalkInSheet } from './WalkInSheet';

type QueueFlowProps = { currentSet: CurrentSet; onClose: () => void };

/** The queue, and the walk-in form that it leads to. */
export function QueueFlow({ currentSet, onClose }: QueueFlowProps): ReactElement {
  const [walkInName, setWalkInName] = useState<string | null>(null);
  return walkInName === null ? (
    <QueueSheet currentSet={currentSet} onAddAthlete={setWalkInName} onClose={onClose} />
  ) : (
    <WalkInSheet sessionId={currentSet.sessionId} initialName={walkInName} onClose={onClose} />
  );
}
