import { secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { ApiError } from '@/data/remote/ApiError';

function describeRateLimit(t: TFunction, retryAfterSec: number = secondsInMinute): string {
  return retryAfterSec < secondsInMinute
    ? t('auth.errors.retryInSeconds', { count: retryAfterSec })
    : t('auth.errors.retryInMinutes', { count: Math.ceil(retryAfterSec / secondsInMinute) });
}

/** Returns the user's text for a failed server call. Any other error came from storing its result. */
export function describeError(t: TFunction, error: unknown, isOnline: boolean): string {
  if (!(error instanceof ApiError)) return t('common.saveFailed');
  if (error.kind === 'network')
    return t(isOnline ? 'auth.errors.unreachable' : 'auth.errors.offline');

  switch (error.code) {
    case 'invalid_credentials':
      return t('auth.errors.invalidCredentials');
    case 'email_taken':
      return t('auth.errors.emailTaken');
    case 'wrong_password':
      return t('auth.errors.wrongPassword');
    case 'reset_code_invalid':
      return t('auth.errors.resetCodeInvalid');
    case 'unauthorized':
      return t('auth.errors.signedOut');
    case 'rate_limited':
      return describeRateLimit(t, error.retryAfterSec);
    case 'payload_too_large':
      return t('auth.errors.tooLong');
    default:
      return t(error.field === 'email' ? 'auth.validation.emailInvalid' : 'auth.errors.server');
  }
}
