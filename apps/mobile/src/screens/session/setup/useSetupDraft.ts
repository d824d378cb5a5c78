import { useCallback, useMemo, useState } from 'react';

import { listRosterAthletes } from '@/application/rosters/rosterQueries';
import {
  applyOrder,
  DEFAULT_ROSTER_CHOICES,
  openRosterChoices,
  type RosterChoices,
} from '@/application/session/setupChoices';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import type { TargetRule } from '@/domain/targets/targets';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export type SetupDraft = {
  choices: RosterChoices;
  /** The whole roster, in jump order. */
  athletes: Athlete[];
  /** In jump order. */
  selectedIds: ReadonlySet<string>;
  /** The shared targets, and those of the selected athletes. */
  selectedTargets: TargetRule[];
  updateChoices: (changes: Partial<RosterChoices>) => void;
  toggleAthlete: (athlete: Athlete) => void;
  moveAthlete: (athlete: Athlete, toIndex: number) => void;
};

/** The unsaved choices for a roster, starting from those of its last session on this phone. */
export function useSetupDraft(rosterId: string): SetupDraft {
  const account = useAccount();
  const [choices, setChoices] = useState(
    () => openRosterChoices(account.database, rosterId).get() ?? DEFAULT_ROSTER_CHOICES,
  );
  const sortedAthletes = useLocalQuery(
    useCallback((database: LocalDatabase) => listRosterAthletes(database, rosterId), [rosterId]),
  );
  const athletes = useMemo(
    () => applyOrder(sortedAthletes, choices.orderedIds),
    [sortedAthletes, choices.orderedIds],
  );
  const selectedIds = new Set(athletes.map(({ id }) => id));
  choices.excludedIds.forEach(id => selectedIds.delete(id));
  const selectedTargets = choices.targets.filter(
    ({ athleteId }) => athleteId === null || selectedIds.has(athleteId),
  );

  const updateChoices = useCallback((changes: Partial<RosterChoices>) => {
    setChoices(previous => ({ ...previous, ...changes }));
  }, []);

  const toggleAthlete = useCallback((athlete: Athlete) => {
    setChoices(previous => ({
      ...previous,
      excludedIds: previous.excludedIds.includes(athlete.id)
        ? previous.excludedIds.filter(id => id !== athlete.id)
        : [...previous.excludedIds, athlete.id],
    }));
  }, []);

  const moveAthlete = useCallback(
    (athlete: Athlete, toIndex: number) => {
      const orderedIds = athletes.map(({ id }) => id).filter(id => id !== athlete.id);
      orderedIds.splice(toIndex, 0, athlete.id);
      updateChoices({ orderedIds });
    },
    [athletes, updateChoices],
  );

  return {
    choices,
    athletes,
    selectedIds,
    selectedTargets,
    updateChoices,
    toggleAthlete,
    moveAthlete,
  };
}
