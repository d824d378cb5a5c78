import { Button, ThemeScope } from '@airmark/ui';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MatStatusButton } from './MatStatusButton';
import { useStartSession } from './useStartSession';

/** In points at the default text size. On a narrower window the icon would truncate the mat status. */
const MIN_WIDTH_FOR_ICON = 350;

/** The mat status and the button that starts or resumes a session. */
export function SessionBar(): ReactElement {
  const { t } = useTranslation();
  const { hasOpenSession, startSession } = useStartSession();
  const { width, fontScale } = useWindowDimensions();

  return (
    <View className="flex-row items-center gap-1 rounded-full border border-border bg-inverse p-1.5 shadow-overlay">
      <ThemeScope theme="dark">
        <MatStatusButton />
        <Button
          size="medium"
          icon={width / fontScale >= MIN_WIDTH_FOR_ICON ? Play : undefined}
          label={t(hasOpenSession ? 'mat.bar.resume' : 'mat.bar.start')}
          onPress={startSession}
          className="max-w-1/2 px-4"
        />
      </ThemeScope>
    </View>
  );
}
