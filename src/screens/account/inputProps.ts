import { useState } from 'react';
import type { InputProps } from '@/components/forms/Input';

const VERBATIM_INPUT_PROPS: InputProps = { autoCapitalize: 'none', autoCorrect: false };

export const EMAIL_INPUT_PROPS: InputProps = {
  ...VERBATIM_INPUT_PROPS,
  placeholder: 'name@club.example',
  inputMode: 'email',
  autoComplete: 'username',
};

/** Keeps the keyboard open while the return key moves to the next field. */
export const NEXT_KEY_PROPS: InputProps = { enterKeyHint: 'next', submitBehavior: 'submit' };

/** Returns the props of a masked input with a button that reveals its text. */
export function usePasswordInputProps(): InputProps {
  const [isVisible, setIsVisible] = useState(false);
  return {
    ...VERBATIM_INPUT_PROPS,
    returnKeyType: 'go',
    secureTextEntry: !isVisible,
    action: {
      icon: isVisible ? 'eye-off-outline' : 'eye-outline',
      label: isVisible ? 'Hide password' : 'Show password',
      onPress: () => setIsVisible(!isVisible),
    },
  };
}
