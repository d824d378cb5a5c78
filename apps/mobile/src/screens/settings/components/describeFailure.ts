import type { TFunction } from 'i18next';

import type { FailedRecord } from '@/application/sync/listFailedRecords';

/** The server's reasons are technical English, such as "must be at most 250". */
const REASON_PATTERNS = [
  { kind: 'missing', pattern: /^(is required|must not be blank)/ },
  { kind: 'tooLong', pattern: /^must have a length of at most/ },
  { kind: 'outOfRange', pattern: /^must be (at least|at most|greater than)/ },
] as const;

export function describeFailure(
  t: TFunction,
  { field, reason }: Pick<FailedRecord, 'field' | 'reason'>,
): string {
  const labelsByField: Partial<Record<string, string>> = t('settings.failed.fields', {
    returnObjects: true,
  });
  const label = labelsByField[field.replace('protocolSnapshot.', '')];
  if (label === undefined) return t('settings.failed.unknownReason');
  const kind = REASON_PATTERNS.find(({ pattern }) => pattern.test(reason))?.kind ?? 'other';
  return t(`settings.failed.reasons.${kind}`, { field: label });
}
