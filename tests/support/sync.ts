import { InMemoryServer } from '@dev/api/InMemoryServer';
import { ManualClock } from './ManualClock';
import { SyncTablet } from './SyncTablet';

export const COACH = { email: 'coach@club.example', password: 'first-password' };
export const OTHER_COACH = { email: 'other@club.example', password: 'second-password' };

/** The encoded samples of a five-second rep at 333 Hz. */
export const SPRINT_SAMPLES = new Uint8Array(5 * 333 * 8);

/** Creates an in-memory server with `COACH` and `OTHER_COACH`. */
export function createTestServer() {
  const clock = new ManualClock();
  const server = new InMemoryServer({ clock });
  server.addCoach(OTHER_COACH);
  return { clock, server, coach: server.addCoach(COACH) };
}

/** Creates a server and a tablet on which `COACH` is signed in and synced. */
export async function setUpSync() {
  const { clock, server } = createTestServer();
  async function addTablet(credentials = COACH) {
    const tablet = new SyncTablet(server, clock);
    await tablet.signIn(credentials);
    await clock.advanceTime(0);
    tablet.network.clearRequests();
    return tablet;
  }
  const listServerRecords = (entity) => server.listRecords(COACH.email, entity);
  return { clock, server, addTablet, listServerRecords, tablet: await addTablet() };
}

/** Connects and syncs `tablets`, one after the other. */
export async function syncInOrder(...tablets: SyncTablet[]) {
  for (const tablet of tablets) {
    tablet.network.setConnected(true);
    await tablet.sync.syncNow();
  }
}

/** Creates two tablets that both have `athlete`. `offlineTablet` is disconnected. */
export async function setUpTwoTablets() {
  const context = await setUpSync();
  const athlete = await context.tablet.createAthlete();
  await context.tablet.sync.syncNow();
  const offlineTablet = await context.addTablet();
  offlineTablet.network.setConnected(false);
  return { ...context, athlete, offlineTablet };
}
