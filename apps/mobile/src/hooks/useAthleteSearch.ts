import debounce from 'lodash.debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { runInSlices } from '@/data/local/runInSlices';
import type { AthleteIdentity } from '@/domain/rosters/athleteName';
import { cacheSearchKeys, searchAthletes } from '@/domain/rosters/searchAthletes';

import { runAfterPaint } from './runAfterPaint';

export const SEARCH_DEBOUNCE_MS = 120;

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

  useEffect(() => runAfterPaint(() => void runInSlices(cacheSearchKeys(athletes))), [athletes]);
  useEffect(() => () => applyQuery.cancel(), [applyQuery]);

  const setQuery = useCallback(
    (query: string) => {
      setTypedQuery(query);
      applyQuery(query);
      if (query === '') applyQuery.flush();
    },
    [applyQuery],
  );

  return { query: typedQuery, setQuery, matches };
}
