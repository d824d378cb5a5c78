import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import type { AthleteIdentity } from '@/domain/rosters/athleteName';
import { searchAthletes } from '@/domain/rosters/searchAthletes';

const SEARCH_DEBOUNCE_MS = 120;

type AthleteSearch<T> = {
  query: string;
  setQuery: (query: string) => void;
  /** In the order of the given athletes. */
  matches: readonly T[];
};

/** Filters `athletes` after a pause in typing. Clearing the query applies at once. */
export function useAthleteSearch<T extends AthleteIdentity>(
  athletes: readonly T[],
): AthleteSearch<T> {
  const [typedQuery, setTypedQuery] = useState('');
  const [appliedQuery, setAppliedQuery] = useState('');
  const applyQuery = useMemo(() => debounce(setAppliedQuery, SEARCH_DEBOUNCE_MS), []);
  const matches = useMemo(() => searchAthletes(athletes, appliedQuery), [athletes, appliedQuery]);

  useEffect(() => () => applyQuery.cancel(), [applyQuery]);

  function setQuery(query: string): void {
    setTypedQuery(query);
    applyQuery(query);
    if (query === '') applyQuery.flush();
  }

  return { query: typedQuery, setQuery, matches };
}
