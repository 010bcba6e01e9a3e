import type { ApiSchemas } from './apiTypes';
import type { HttpClient } from './HttpClient';
import { loginSchema } from './responseSchemas';

/** The routes that need no token. */
export class AuthApi {
  constructor(private readonly http: HttpClient) {}

  logIn(body: ApiSchemas['LoginRequest']): Promise<ApiSchemas['LoginResponse']> {
    return this.http.sendRequest({
      send: (client, options) => client.POST('/auth/login', { ...options, body }),
      expected: loginSchema,
    });
  }

  async requestPasswordReset(body: ApiSchemas['PasswordResetRequest']): Promise<void> {
    await this.http.sendRequest({
      send: (client, options) => client.POST('/auth/password-reset', { ...options, body }),
      expected: 202,
    });
  }

  async confirmPasswordReset(body: ApiSchemas['PasswordResetConfirmation']): Promise<void> {
    await this.http.sendRequest({
      send: (client, options) => client.POST('/auth/password-reset/confirm', { ...options, body }),
      expected: 204,
    });
  }
}
