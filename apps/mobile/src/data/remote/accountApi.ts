import type { AxiosInstance, Method } from 'axios';

import type { paths } from './api.generated';
import type { AuthSession } from './authSession';
import type { Schemas } from './Schemas';

/** The routes that need the signed-in account's access token. */
export type AccountApi = {
  postSync: (request: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>;
  changePassword: (request: Schemas['ChangePasswordRequest']) => Promise<void>;
  deleteAccount: (request: Schemas['DeleteAccountRequest']) => Promise<void>;
};

export function createAccountApi(httpClient: AxiosInstance, authSession: AuthSession): AccountApi {
  async function sendRequest<Body>(method: Method, url: keyof paths, data: object): Promise<Body> {
    const response = await authSession.sendAuthorized(accessToken =>
      httpClient.request<Body>({
        method,
        url,
        data,
        headers: { Authorization: `Bearer ${accessToken}` },
      }),
    );
    return response.data;
  }

  return {
    postSync: request => sendRequest('post', '/sync', request),
    changePassword: request => sendRequest('post', '/account/password', request),
    deleteAccount: request => sendRequest('delete', '/account', request),
  };
}
