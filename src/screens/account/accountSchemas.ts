import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter your email, like name@club.example.';

const email = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .regex(/^[^\s@<>()[\]\\,;:"]+@[^\s@<>()[\]\\,;:"]+$/, EMAIL_MESSAGE);

const password = z
  .string()
  .refine(
    (text) => new TextEncoder().encode(text.normalize('NFC')).length <= MAX_PASSWORD_BYTES,
    'That password is too long.',
  );

export const signInSchema = z.object({ email, password: password.min(1, 'Enter your password.') });

export const codeRequestSchema = z.object({ email });

export const newPasswordSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6 digits from the email.'),
  password: password.refine(
    (text) => Array.from(text).length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
});
