import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { nativeConnectivity } from '../nativeConnectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.useFakeTimers();

function subscribeToConnectivity(initialState: NetworkState) {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  const reports: boolean[] = [];
  const unsubscribe = nativeConnectivity.subscribe(isOnline => reports.push(isOnline));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  return { reports, emitState, unsubscribe, remove };
}

it('reports the current state, then each change', async () => {
  const { reports, emitState } = subscribeToConnectivity({ isConnected: false });
  await jest.runAllTimersAsync();

  emitState({ isConnected: true });

  expect(reports).toEqual([false, true]);
});

it('ignores an initial state that arrives after a change', async () => {
  const { reports, emitState } = subscribeToConnectivity({ isConnected: false });

  emitState({ isConnected: true });
  await jest.runAllTimersAsync();

  expect(reports).toEqual([true]);
});

it('treats a network that fails the reachability probe as online', async () => {
  const { reports } = subscribeToConnectivity({ isConnected: true, isInternetReachable: false });

  await jest.runAllTimersAsync();

  expect(reports).toEqual([true]);
});

it('stops reporting after unsubscribing', async () => {
  const { reports, unsubscribe, remove } = subscribeToConnectivity({ isConnected: true });

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(reports).toEqual([]);
  expect(remove).toHaveBeenCalledTimes(1);
});
