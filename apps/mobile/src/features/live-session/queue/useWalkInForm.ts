import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listUnqueuedAthletes } from '@/application/session/addWalkIn';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { createWalkInFormSchema } from '@/domain/queue/walkIn';
import type { Athlete } from '@/domain/records/records';
import type { AthleteIdentity } from '@/domain/rosters/athleteName';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import { useQueue } from './useQueue';

type WalkInForm = {
  form: UseFormReturn<{ name: string }, unknown, AthleteIdentity>;
  unqueuedAthletes: Athlete[];
};

export function useWalkInForm(sessionId: string, initialName: string): WalkInForm {
  const { t } = useTranslation();
  const queuedAthletes = useQueue(sessionId);
  const unqueuedAthletes = useLocalQuery(
    useCallback(
      (database: LocalDatabase) => listUnqueuedAthletes(database, sessionId),
      [sessionId],
    ),
  );
  const schema = createWalkInFormSchema({
    queuedAthletes,
    unqueuedAthletes,
    formatError: error =>
      error === 'missingName' || error === 'alreadyQueued' || error === 'ambiguous'
        ? t(`live.walkIn.${error}`)
        : t(`athletes.lineErrors.${error}`),
  });
  const form = useForm({ defaultValues: { name: initialName }, resolver: zodResolver(schema) });
  return { form, unqueuedAthletes };
}
