import axios, { AxiosError } from 'axios';

import type { FakeConnectivity } from './deviceFakes';

/** Makes the requests of axios instances created later fail while `connectivity` is offline. */
export function blockOfflineRequests(connectivity: FakeConnectivity): void {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = config =>
    connectivity.isOnline()
      ? sendRequest(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}
