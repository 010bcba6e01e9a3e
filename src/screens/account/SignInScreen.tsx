import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { SPACING } from '@/constants/layout';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useObservable } from '@/hooks/useObservable';
import type { ScreenProps } from '@/screens/routes';
import { signInSchema } from './accountSchemas';
import { AuthLayout } from './AuthLayout';
import { EMAIL_INPUT_PROPS, NEXT_KEY_PROPS, usePasswordInputProps } from './inputProps';
import { SubmitButton } from './SubmitButton';
import { useSubmission } from './useSubmission';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { account } = useAppServices();
  const wasTokenRejected = useObservable(
    account.state,
    (state) => state.status === 'signedOut' && state.reason === 'tokenRejected',
  );
  const passwordInputProps = usePasswordInputProps();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useSubmission(form, (values) => account.signIn(values));

  return (
    <AuthLayout title="Sign in" subtitle="Your athletes, loads and results.">
      {wasTokenRejected && (
        <Banner
          title="Please sign in again"
          message="Your sign-in has expired. Everything you recorded is safe on this device."
        />
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...passwordInputProps}
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        label="Forgot password?"
        variant="link"
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        style={styles.resetLink}
      />
      <SubmitButton label="Sign in" submission={submission} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already provides the space around its text.
  resetLink: { alignSelf: 'flex-end', marginTop: -SPACING.lg, marginBottom: -SPACING.sm },
});
