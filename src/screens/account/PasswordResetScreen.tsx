import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { FormTextField } from '@/components/forms/FormTextField';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { ScreenProps } from '@/screens/routes';
import { codeRequestSchema } from './accountSchemas';
import { AuthLayout } from './AuthLayout';
import { EMAIL_INPUT_PROPS } from './inputProps';
import { NewPasswordForm } from './NewPasswordForm';
import { SubmitButton } from './SubmitButton';
import { useSubmission } from './useSubmission';

/** Sets a password with a mailed code, for a forgotten password and for an invitation. */
export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactNode {
  const { account } = useAppServices();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: route.params,
  });
  const submission = useSubmission(form, async ({ email }) => {
    await account.requestPasswordReset(email);
    setCodeRecipient(email);
  });

  if (codeRecipient !== null) {
    return <NewPasswordForm email={codeRecipient} onBack={() => setCodeRecipient(null)} />;
  }
  return (
    <AuthLayout
      title="Reset password"
      subtitle="We’ll email you a code. Invited to Towline? Use the code in your invitation."
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email"
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label="Send code" submission={submission} />
      <Column>
        <Button
          label="I already have a code"
          variant="link"
          onPress={() => void form.handleSubmit(({ email }) => setCodeRecipient(email))()}
        />
        <Button label="Back to sign in" variant="link" onPress={() => navigation.goBack()} />
      </Column>
    </AuthLayout>
  );
}
