import { startRealServer } from '@tests/support/realServer';
import { API_PORT } from './environment';

export default async function startApi() {
  const server = await startRealServer(API_PORT);
  process.env.E2E_DATABASE_URL = server.databaseUrl;
  return server.stop;
}
