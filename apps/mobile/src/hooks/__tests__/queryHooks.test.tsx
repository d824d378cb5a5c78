import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createStore } from 'zustand';
import { buildRoster } from '@dev/builders/recordBuilders';
import type { Account } from '@/application/account/Account';
import { createTestPhone } from '@/data/local/__tests__/testPhone';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { updateSettings } from '@/data/local/settings';
import { AccountContext } from '../useAccount';
import { useDeferredQuery } from '../useDeferredQuery';
import { useLocalQuery } from '../useLocalQuery';
import { ScreenFocusContext } from '../useQueryResult';

const countRosters = (database: LocalDatabase) => database.rosters.listAll().length;
const countSessions = (database: LocalDatabase) => database.sessions.listAll().length;

function toDeferredQuery(query: (database: LocalDatabase) => number) {
  return function* (database: LocalDatabase) {
    yield;
    return query(database);
  };
}

/** Renders `useQuery(query)` on a database that holds one roster. */
function renderQuery<Query, Result>(useQuery: (query: Query) => Result, query: Query) {
  const { database } = createTestPhone();
  database.rosters.create(buildRoster());
  const account = { database } as Account;
  const focusStore = createStore<boolean>(() => true);
  const wrapper = ({ children }: PropsWithChildren) => (
    <AccountContext value={account}>
      <ScreenFocusContext value={focusStore}>{children}</ScreenFocusContext>
    </AccountContext>
  );
  const view = renderHook(useQuery, { initialProps: query, wrapper });
  return {
    ...view,
    database,
    addRoster: () => act(() => void database.rosters.create(buildRoster())),
    setFocused: (isFocused: boolean) => act(() => focusStore.setState(isFocused)),
  };
}

const runPendingSlices = () => act(() => jest.advanceTimersByTimeAsync(1));

beforeEach(() => jest.useFakeTimers());

describe('useLocalQuery', () => {
  it('returns the result in the first render', () => {
    expect(renderQuery(useLocalQuery<number>, countRosters).result.current).toBe(1);
  });

  it('updates after a write that it read', () => {
    const { result, addRoster } = renderQuery(useLocalQuery<number>, countRosters);

    addRoster();

    expect(result.current).toBe(2);
  });

  it('does not rerun for a render or an unrelated write', () => {
    const query = jest.fn(countRosters);
    const { database, rerender } = renderQuery(useLocalQuery<number>, query);

    act(() => updateSettings(database, { units: 'in' }));
    rerender(query);

    expect(query).toHaveBeenCalledTimes(1);
  });

  it('runs a new query at once', () => {
    const { result, rerender } = renderQuery(useLocalQuery<number>, countRosters);

    rerender(countSessions);

    expect(result.current).toBe(0);
  });

  it('updates only when a covered screen regains focus', () => {
    const { result, addRoster, setFocused } = renderQuery(useLocalQuery<number>, countRosters);

    setFocused(false);
    addRoster();
    expect(result.current).toBe(1);

    setFocused(true);
    expect(result.current).toBe(2);
  });

  it('does not render when its screen is covered', () => {
    const useCountedQuery = jest.fn(useLocalQuery<number>);
    const { setFocused } = renderQuery(useCountedQuery, countRosters);

    setFocused(false);

    expect(useCountedQuery).toHaveBeenCalledTimes(1);
  });
});

describe('useDeferredQuery', () => {
  const renderRosterCount = () =>
    renderQuery(useDeferredQuery<number>, toDeferredQuery(countRosters));

  it('returns undefined in the first render, then the result', async () => {
    const { result } = renderRosterCount();
    expect(result.current).toBeUndefined();

    await runPendingSlices();
    expect(result.current).toBe(1);
  });

  it('keeps the previous result until a rerun finishes', async () => {
    const { result, addRoster } = renderRosterCount();
    await runPendingSlices();

    addRoster();
    expect(result.current).toBe(1);

    await runPendingSlices();
    expect(result.current).toBe(2);
  });

  it("does not return one query's result for another", async () => {
    const { result, rerender } = renderRosterCount();
    await runPendingSlices();

    rerender(toDeferredQuery(countSessions));

    expect(result.current).toBeUndefined();
  });
});
