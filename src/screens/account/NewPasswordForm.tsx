import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { showToast } from '@/components/overlays/toast';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useStackNavigation } from '@/screens/routes';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from './accountSchemas';
import { AuthLayout } from './AuthLayout';
import { usePasswordInputProps } from './inputProps';
import { SubmitButton } from './SubmitButton';
import { useAccountRequest } from './useAccountRequest';

interface NewPasswordFormProps {
  email: string;
  onBack: () => void;
}

export function NewPasswordForm({ email, onBack }: NewPasswordFormProps): ReactNode {
  const { account } = useAppServices();
  const navigation = useStackNavigation();
  const passwordInputProps = usePasswordInputProps();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { code: '', password: '' },
  });

  async function savePassword(values: z.infer<typeof newPasswordSchema>): Promise<void> {
    await account.confirmPasswordReset({ email, ...values });
    showToast('Password saved');
    // The code is used up, so a failed sign-in continues on the sign-in screen.
    await account.signIn({ email, password: values.password }).catch(() => navigation.goBack());
  }

  const { sendRequest, errorMessage } = useAccountRequest(savePassword);
  const submitForm = (): void => void handleSubmit(sendRequest)();

  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${email} has an account, we’ve sent it a 6-digit code.`}
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...passwordInputProps}
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Save and sign in"
        errorMessage={errorMessage}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button label="Get a new code" variant="link" onPress={onBack} />
    </AuthLayout>
  );
}
