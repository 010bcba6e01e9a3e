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
import { NEXT_KEY_PROPS, usePasswordInputProps } from './inputProps';
import { SubmitButton } from './SubmitButton';
import { useSubmission } from './useSubmission';

interface NewPasswordFormProps {
  email: string;
  onBack: () => void;
}

export function NewPasswordForm({ email, onBack }: NewPasswordFormProps): ReactNode {
  const { account } = useAppServices();
  const navigation = useStackNavigation();
  const passwordInputProps = usePasswordInputProps();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { code: '', password: '' },
  });

  async function savePassword(values: z.infer<typeof newPasswordSchema>): Promise<void> {
    await account.confirmPasswordReset({ email, ...values });
    showToast('Password saved');
    // The code is used up, so a failed sign-in continues on the sign-in screen.
    await account.signIn({ email, password: values.password }).catch(() => navigation.goBack());
  }

  const submission = useSubmission(form, savePassword);

  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${email} has an account, we’ve sent it a 6-digit code.`}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...passwordInputProps}
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label="Save and sign in" submission={submission} />
      <Button label="Get a new code" variant="link" onPress={onBack} />
    </AuthLayout>
  );
}
