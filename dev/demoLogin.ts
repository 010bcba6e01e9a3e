import { invariant } from 'es-toolkit';
import logins from './logins.json';

const login = logins.find(({ email }) => email.startsWith('demo@'));
invariant(login, 'dev/logins.json has no demo@ login.');

export const DEMO_LOGIN = { email: login.email, password: login.password };
