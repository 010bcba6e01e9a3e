import { fillField, pressButton } from './userActions';

export async function submitSignIn({ email, password }: { email: string; password: string }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
