import { Button, ThemeScope, useIsNarrowWindow } from '@airmark/ui';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MatStatusButton } from './MatStatusButton';
import { useStartSession } from './useStartSession';

/** The mat status and the button that starts or resumes a session. */
export function SessionBar(): ReactElement {
  const { t } = useTranslation();
  const { hasOpenSession, startSession } = useStartSession();
  const isNarrow = useIsNarrowWindow();
  const label = t(hasOpenSession ? 'mat.bar.resume' : 'mat.bar.start');

  return (
    <View className="flex-row items-center gap-1 rounded-full border border-border bg-inverse p-1.5 shadow-overlay">
      <ThemeScope theme="dark">
        <MatStatusButton />
        <Button
          size="medium"
          icon={Play}
          label={isNarrow && !hasOpenSession ? t('mat.bar.startShort') : label}
          accessibilityLabel={label}
          onPress={startSession}
          className="max-w-1/2 px-4"
        />
      </ThemeScope>
    </View>
  );
}
