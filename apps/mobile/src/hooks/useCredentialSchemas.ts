import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createCredentialSchemas, type CredentialSchemas } from '@/domain/auth/credentialSchemas';

export function useCredentialSchemas(): CredentialSchemas {
  const { t } = useTranslation();
  return useMemo(() => createCredentialSchemas(t('auth.validation', { returnObjects: true })), [t]);
}
