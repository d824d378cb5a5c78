import { ApiError } from '@/data/remote/ApiError';
import { i18n } from '@/i18n/i18n';

import { describeError } from '../describeError';

it.each([
  [1, 'Too many attempts. Try again in 1 second.'],
  [59, 'Too many attempts. Try again in 59 seconds.'],
  [60, 'Too many attempts. Try again in 1 minute.'],
  [61, 'Too many attempts. Try again in 2 minutes.'],
  [undefined, 'Too many attempts. Try again in 1 minute.'],
])('states a wait of %s s', (retryAfterSec, expectedText) => {
  const error = new ApiError('Refused', {
    kind: 'http',
    status: 429,
    code: 'rate_limited',
    retryAfterSec,
  });

  expect(describeError(i18n.t, error, true)).toBe(expectedText);
});

it.each([
  [false, 'You’re offline. Connect to the internet and try again.'],
  [true, 'Couldn’t reach Airmark. Check your connection and try again.'],
])('describes a network error while isOnline is %s', (isOnline, expectedText) => {
  expect(describeError(i18n.t, new ApiError('Network Error', { kind: 'network' }), isOnline)).toBe(
    expectedText,
  );
});

it('describes a response without a code as server trouble', () => {
  const error = new ApiError('Bad Gateway', { kind: 'http', status: 502 });

  expect(describeError(i18n.t, error, true)).toBe(
    'Airmark is having trouble right now. Try again in a few minutes.',
  );
});

it('describes an email that only the server refuses', () => {
  const error = new ApiError('Refused', {
    kind: 'http',
    status: 400,
    code: 'invalid_request',
    field: 'email',
  });

  expect(describeError(i18n.t, error, true)).toBe('Enter an email like you@example.com.');
});
