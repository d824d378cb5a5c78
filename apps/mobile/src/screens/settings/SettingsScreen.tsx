import { PageTitle, Screen, ScreenScrollView, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';

import { version } from '../../../package.json';
import { AccountSettings } from './components/AccountSettings';
import { MatSettings } from './components/MatSettings';
import { PreferenceSettings } from './components/PreferenceSettings';
import { SyncCard } from './components/SyncCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen>
      <ScreenScrollView>
        <PageTitle title={t('settings.title')} subtitle={user.email} />
        <SyncCard />
        <PreferenceSettings />
        <MatSettings />
        <AccountSettings />
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.version', { version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
