import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'isInvalid'>;

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input aria-label={label} isInvalid={errorMessage !== undefined} {...inputProps} />
    </Field>
  );
}
