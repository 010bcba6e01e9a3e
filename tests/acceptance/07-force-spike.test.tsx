import { screen } from '@testing-library/react-native';
import { recordRep, renderLiveSession } from '@tests/support/liveSession';

/** Twice the weight of the 8 kg load, and far below the sensor maximum that a spike exceeds. */
const MAX_PLAUSIBLE_FORCE_N = 160;

test('draws no spike for a force sample above the machine maximum', async () => {
  const { app, machine } = await renderLiveSession();
  machine.setFaults({ spike: 'force' });

  await recordRep(app, 'Amara');

  const traceLabel = screen.getByRole('img', { name: /^Trace/ }).props['aria-label'];
  const drawnMaxForceN = Number(/Force up to (\d+) N/.exec(traceLabel)?.[1]);
  expect(drawnMaxForceN).toBeGreaterThan(0);
  expect(drawnMaxForceN).toBeLessThan(MAX_PLAUSIBLE_FORCE_N);
});
