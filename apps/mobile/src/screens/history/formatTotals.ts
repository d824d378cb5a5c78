import type { TFunction } from 'i18next';

import type { ResultTotals } from '@/domain/history/resultTotals';

/** Returns texts such as "24 athletes" and "72 jumps". */
export function formatTotals(t: TFunction, { athleteCount, jumpCount }: ResultTotals): string[] {
  return [
    t('common.athleteCount', { count: athleteCount }),
    t('common.jumpCount', { count: jumpCount }),
  ];
}
