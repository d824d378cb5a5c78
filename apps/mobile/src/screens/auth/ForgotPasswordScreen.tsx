import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/screens/ScreenProps';

import { ConfirmResetForm } from './components/ConfirmResetForm';
import { RequestResetForm } from './components/RequestResetForm';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  // Every way back leads from the code step to the email step.
  usePreventRemove(isCodeSent, () => setIsCodeSent(false));

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <ConfirmResetForm email={email} />
  ) : (
    <RequestResetForm initialEmail={email} onSent={showCodeStep} />
  );
}
