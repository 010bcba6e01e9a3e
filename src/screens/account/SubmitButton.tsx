import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';

/** An account form's main button, below the reason why its latest request failed. */
export function SubmitButton({
  errorMessage,
  ...buttonProps
}: ButtonProps & { errorMessage: string | null }): ReactNode {
  return (
    <>
      {errorMessage !== null && <Banner tone="danger" title={errorMessage} />}
      <Button style={styles.button} {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56 },
});
