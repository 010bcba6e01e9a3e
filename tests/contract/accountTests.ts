import { buildRepUpsert, type ContractContext } from './ContractClient';

const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

export function defineAccountTests(context: ContractContext) {
  it('signs in regardless of the case and padding of the email', async () => {
    const { email, password } = context.client.credentials;
    const request = { email: ` ${email.toUpperCase()} `, password };
    const { body } = await context.client.sendRequest('POST /auth/login', request);
    expect(body).toEqual({
      token: expect.any(String),
      coach: {
        id: expect.any(String),
        email,
        subscriptionActive: true,
        subscriptionCheckedAt: TIMESTAMP,
        dataEpoch: context.client.dataEpoch,
      },
    });
  });

  it.each([{ email: 'unknown@club.example' }, { password: 'wrong-password' }])(
    'refuses a sign-in with %j',
    async (changes) => {
      const request = { ...context.client.credentials, ...changes };
      const response = await context.client.sendRequest('POST /auth/login', request);
      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    },
  );

  it.each([
    ['POST /auth/refresh', undefined],
    ['GET /subscription', undefined],
    ['GET /sync/pull?since=0', undefined],
    ['POST /sync/push', { dataEpoch: 0, items: [] }],
    ['DELETE /account/data', undefined],
  ])('refuses %s with an invalid token', async (route, body) => {
    const response = await context.client.sendRequest(route, body, 'invalid');
    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
  });

  it('reports the subscription to a refreshed token', async () => {
    const { token } = (await context.client.sendRequest('POST /auth/refresh')).body;
    const { body } = await context.client.sendRequest('GET /subscription', undefined, token);
    expect(body).toEqual({ active: true, checkedAt: TIMESTAMP });
  });

  it('answers a reset request alike for a known and an unknown email', async () => {
    for (const email of [context.client.credentials.email, 'unknown@club.example']) {
      const response = await context.client.sendRequest('POST /auth/password-reset', { email });
      expect(response).toEqual({ status: 202, body: null });
    }
  });

  it('refuses a reset code that it did not issue', async () => {
    const request = { ...context.otherClient.credentials, code: '123456' };
    const response = await context.client.sendRequest('POST /auth/password-reset/confirm', request);
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_reset_code' } });
  });

  it('purges the records and increments the data epoch on a deletion request', async () => {
    const { client } = context;
    const expectedEpoch = client.dataEpoch + 1;
    await client.pushItems(buildRepUpsert());
    expect(await client.sendRequest('DELETE /account/data')).toEqual({ status: 202, body: null });
    expect(await client.pullPage()).toMatchObject({ changes: [], dataEpoch: expectedEpoch });
  });

  it('refuses a push from before a deletion request', async () => {
    const { client } = context;
    const staleEpoch = client.dataEpoch;
    await client.sendRequest('DELETE /account/data');
    await client.pullPage();
    const response = await client.sendPush([buildRepUpsert()], staleEpoch);
    expect(response).toMatchObject({ status: 409, body: { code: 'stale_data_epoch' } });
  });

  it('keeps the records of other coaches on a deletion request', async () => {
    const rep = buildRepUpsert();
    await context.otherClient.pushItems(rep);
    await context.client.sendRequest('DELETE /account/data');
    await context.client.pullPage();
    expect(await context.otherClient.pullChanges()).toEqual([rep]);
  });
}
