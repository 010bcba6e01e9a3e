import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { FakeSubscriptionService } from '@dev/api/FakeSubscriptionService';
import { COACH, OTHER_COACH, createTestServer } from '@tests/support/sync';
import { SyncTablet } from '@tests/support/SyncTablet';
import { HttpSubscriptionService } from './HttpSubscriptionService';
import { SubscriptionMonitor } from './SubscriptionMonitor';

async function setUpMonitor() {
  const { clock, server } = createTestServer();
  const tablet = new SyncTablet(server, clock);
  const { mode, wrapService } = new FakeSubscriptionService({ clock });
  let monitor;

  async function restartMonitor() {
    monitor?.dispose();
    const { coach } = tablet.account.state.getValue();
    const api = tablet.account.createCoachApi(coach.id);
    const service = wrapService(new HttpSubscriptionService({ api }));
    monitor = new SubscriptionMonitor({ ...tablet, coach, service });
    await monitor.start();
    await clock.advanceTime(0);
    return monitor;
  }

  await tablet.account.signIn(COACH);
  return { clock, server, tablet, mode, restartMonitor, monitor: await restartMonitor() };
}

async function setUpOfflineMonitor() {
  const context = await setUpMonitor();
  context.mode.setValue('error');
  return context;
}

it('notices a lapse within an hour', async () => {
  const { clock, server, monitor } = await setUpMonitor();
  server.setSubscriptionActive(COACH.email, false);
  await clock.advanceTime(millisecondsInHour);
  expect(monitor.state.getValue()).toMatchObject({ status: 'lapsed', allowsTraining: false });
});

it('remembers a lapse across an offline restart', async () => {
  const { mode, monitor, restartMonitor } = await setUpMonitor();
  mode.setValue('lapsed');
  await monitor.checkSubscription();
  mode.setValue('error');
  expect((await restartMonitor()).state.getValue().status).toBe('lapsed');
});

it('prefers a new sign-in to an older stored check', async () => {
  const { clock, server, tablet, restartMonitor } = await setUpOfflineMonitor();
  server.setSubscriptionActive(COACH.email, false);
  await clock.advanceTime(1000);
  await tablet.account.signIn(COACH);
  expect((await restartMonitor()).state.getValue().status).toBe('lapsed');
});

it('does not apply the check of one coach to the next', async () => {
  const { server, tablet, restartMonitor } = await setUpOfflineMonitor();
  server.setSubscriptionActive(OTHER_COACH.email, false);
  await tablet.account.signIn(OTHER_COACH);
  expect((await restartMonitor()).state.getValue().status).toBe('lapsed');
});

it.each([
  [10.9, { status: 'active', allowsTraining: true }],
  [11, { status: 'graceEnding', allowsTraining: true, remainingGraceDays: 3 }],
  [13.9, { status: 'graceEnding', allowsTraining: true, remainingGraceDays: 1 }],
  [14, { status: 'graceExpired', allowsTraining: false }],
])('reports after %d days offline: %j', async (dayCount, expected) => {
  const { clock, monitor } = await setUpOfflineMonitor();
  await clock.advanceTime(dayCount * millisecondsInDay);
  expect(monitor.state.getValue()).toMatchObject(expected);
});

it('does not renew the grace period at a restart', async () => {
  const { clock, restartMonitor } = await setUpOfflineMonitor();
  await clock.advanceTime(14 * millisecondsInDay);
  expect((await restartMonitor()).state.getValue().status).toBe('graceExpired');
});

it('does not renew the grace period when the clock moves back by hours', async () => {
  const { clock, tablet, monitor } = await setUpOfflineMonitor();
  await clock.advanceTime(14 * millisecondsInDay);
  tablet.clockSkewMillis = -5 * millisecondsInHour;
  expect(monitor.refreshState().status).toBe('graceExpired');
});

it.each([
  [24, 'active'],
  [25, 'clockMovedBack'],
])('reports a clock that moved back by %d hours as %s', async (hourCount, expected) => {
  const { tablet, restartMonitor } = await setUpOfflineMonitor();
  tablet.clockSkewMillis = -hourCount * millisecondsInHour;
  expect((await restartMonitor()).state.getValue().status).toBe(expected);
});

it.each([-30, 30])('allows training after a check with a clock %d days off', async (dayCount) => {
  const { tablet, monitor } = await setUpMonitor();
  tablet.clockSkewMillis = dayCount * millisecondsInDay;
  expect(await monitor.checkSubscription()).toMatchObject({ allowsTraining: true });
});
