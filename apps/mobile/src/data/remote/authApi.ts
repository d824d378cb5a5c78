import type { AxiosInstance } from 'axios';

import type { paths } from './api.generated';
import { ApiError } from './ApiError';
import type { Schemas } from './Schemas';

export type AuthResponse = Schemas['AuthResponse'];

/** The routes that need no access token. */
export type AuthApi = {
  signUp: (request: Schemas['SignUpRequest']) => Promise<AuthResponse>;
  logIn: (request: Schemas['LogInRequest']) => Promise<AuthResponse>;
  refreshTokens: (request: Schemas['RefreshTokenRequest']) => Promise<Schemas['TokenPair']>;
  logOut: (request: Schemas['RefreshTokenRequest']) => Promise<unknown>;
  requestPasswordReset: (request: Schemas['PasswordResetRequest']) => Promise<unknown>;
  confirmPasswordReset: (request: Schemas['ConfirmPasswordResetRequest']) => Promise<AuthResponse>;
  getAccountStatus: (request: Schemas['AccountStatusRequest']) => Promise<Schemas['AccountStatus']>;
};

export function createAuthApi(httpClient: AxiosInstance): AuthApi {
  async function requestTokens<Body extends Schemas['TokenPair']>(
    path: keyof paths,
    request: object,
  ): Promise<Body> {
    const { data, status } = await httpClient.post<Body | null>(path, request);
    // A proxy can answer 200 with a page of its own, which must not replace the stored tokens.
    if (!data?.refreshToken) {
      throw new ApiError(`The response to ${path} has no refreshToken`, { kind: 'http', status });
    }
    return data;
  }

  return {
    signUp: request => requestTokens('/auth/signup', request),
    logIn: request => requestTokens('/auth/login', request),
    refreshTokens: request => requestTokens('/auth/refresh', request),
    logOut: request => httpClient.post('/auth/logout', request),
    requestPasswordReset: request => httpClient.post('/auth/password-reset', request),
    confirmPasswordReset: request => requestTokens('/auth/password-reset/confirm', request),
    getAccountStatus: async request =>
      (await httpClient.post<Schemas['AccountStatus']>('/account/status', request)).data,
  };
}
