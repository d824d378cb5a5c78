import { Banner, Button, Screen, ScreenScrollView, Text, useIsNarrowWindow } from '@airmark/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ServerFormStatus } from '@/hooks/useServerForm';

type AuthFormProps = {
  form: ServerFormStatus;
  title: string;
  subtitle: string;
  submitLabel: string;
  header?: ReactNode;
  logo?: ReactNode;
  /** Hidden while the keyboard is open, to leave room for the fields. */
  secondaryAction?: ReactNode;
  children: ReactNode;
};

/** The layout of every screen that asks for credentials. */
export function AuthForm({
  form,
  title,
  subtitle,
  submitLabel,
  header,
  logo,
  secondaryAction,
  children,
}: AuthFormProps): ReactElement {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isNarrow = useIsNarrowWindow();
  return (
    <Screen
      header={header}
      footer={
        <View className="gap-3">
          {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
          {!isKeyboardVisible && secondaryAction}
        </View>
      }
    >
      <ScreenScrollView>
        {logo}
        <View className={isNarrow ? 'gap-1.5 py-1.5' : 'gap-2.5 pt-2 pb-4'}>
          <Text role="heading" variant={isNarrow ? 'headline' : 'title'}>
            {title}
          </Text>
          <Text color="muted">{subtitle}</Text>
        </View>
        <View className="gap-4">{children}</View>
      </ScreenScrollView>
    </Screen>
  );
}
