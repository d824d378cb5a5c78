import { Banner, Button } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CURRENT_PASSWORD_INPUT_PROPS } from '@/components/forms/credentialInputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { useAuth, useAuthState } from '@/hooks/useAuth';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/screens/ScreenProps';

import { AuthForm } from './components/AuthForm';
import { EmailField } from './components/CredentialFields';
import { SignInLogo } from './components/SignInLogo';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const authState = useAuthState();
  const expiredEmail = authState.status === 'signedOut' ? authState.expiredEmail : undefined;
  const isAccountDeleted = authState.status === 'signedOut' && authState.isAccountDeleted;
  const { email, password } = useCredentialSchemas();
  const form = useServerForm({
    schema: z.object({ email, password }),
    defaultValues: { email: expiredEmail ?? '', password: '' },
    sendRequest: auth.signIn,
    fieldByErrorCode: { invalid_credentials: 'password', invalid_request: 'email' },
  });

  return (
    <AuthForm
      form={form}
      logo={<SignInLogo />}
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      submitLabel={t('auth.signIn.submit')}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('auth.signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      {expiredEmail ? (
        <Banner title={t('auth.signIn.expiredTitle')} message={t('auth.signIn.expiredMessage')} />
      ) : null}
      {isAccountDeleted ? (
        <Banner title={t('auth.signIn.deletedTitle')} message={t('auth.signIn.deletedMessage')} />
      ) : null}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        labelAction={
          <Button
            variant="link"
            size="small"
            label={t('auth.signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        }
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
