import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/application/auth/describeError';

import { useServices } from './useServices';

/** Returns a function that gives the user's text for a failed server call. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const isOnlineRef = useRef(true);

  useEffect(
    () =>
      connectivity.subscribe(isOnline => {
        isOnlineRef.current = isOnline;
      }),
    [connectivity],
  );

  return error => describeError(t, error, isOnlineRef.current);
}
