import { elena, maya, seedHistory } from '@/application/history/__tests__/seedHistory';

/** Stored newest first. The session of March 2 starts after midnight in UTC. */
export function seedSeason() {
  return seedHistory([
    { startedAt: '2026-03-16T15:00', sets: [{ athlete: elena, jumps: [50], state: 'discarded' }] },
    { startedAt: '2026-03-09T15:00', sets: [{ athlete: maya, jumps: [40] }] },
    {
      startedAt: '2026-03-02T23:59',
      sets: [
        { athlete: maya, jumps: [30, 31] },
        { athlete: elena, jumps: [20] },
      ],
    },
  ]);
}
