import { useTranslation } from 'react-i18next';

import {
  MASS_KG_RANGE,
  MAX_BIB_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@/domain/records/limits';
import type { AthleteFormMessages } from '@/domain/rosters/athleteForm';

export function useAthleteFormMessages(): AthleteFormMessages {
  const { t } = useTranslation();
  return {
    nameRequired: t('athletes.errors.nameRequired'),
    nameTooLong: t('athletes.errors.tooLong', { max: MAX_NAME_LENGTH }),
    bibTooLong: t('athletes.errors.tooLong', { max: MAX_BIB_LENGTH }),
    notesTooLong: t('athletes.errors.tooLong', { max: MAX_NOTES_LENGTH }),
    massInvalid: t('athletes.errors.massInvalid', MASS_KG_RANGE),
    birthDateInvalid: t('athletes.errors.birthDateInvalid'),
    birthDateInFuture: t('athletes.errors.birthDateInFuture'),
  };
}
