import { fireEvent, render, screen } from '@testing-library/react-native';
import { FakeSubscriptionService } from '@dev/api/FakeSubscriptionService';
import { createConnector } from '@tests/support/gatt';
import { pressButton } from '@tests/support/userActions';
import { DeveloperPanel } from './DeveloperPanel';

jest.useFakeTimers();

async function pressPanelControls(...labels) {
  const { clock, simulator } = createConnector();
  const subscriptionService = new FakeSubscriptionService({ clock });
  render(<DeveloperPanel simulator={simulator} subscriptionService={subscriptionService} />);
  await pressButton('Open developer panel');
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
  return { simulator, subscriptionService };
}

it.each([
  ['Silent', { isSilent: true }],
  ['Spike: Force', { spike: 'force' }],
  ['Peak speed: 9 m/s', { nextRun: { peakSpeedMs: 9 } }],
  ['5 samples', { nextRun: { sampleCount: 5 } }],
  ['Arm acknowledgement: Refuse', { commands: { arm: { kind: 'refuse' } } }],
])('applies "%s" to the selected machine', async (label, expected) => {
  const { simulator } = await pressPanelControls('Machine: Lane 2', label);

  expect(simulator.getMachine('lane-2').faults.getValue()).toMatchObject(expected);
});

it('turns Bluetooth off', async () => {
  const { simulator } = await pressPanelControls('Bluetooth: Off');

  expect(simulator.conditions.getValue().radioState).toBe('radioOff');
});

it('lapses the subscription', async () => {
  const { subscriptionService } = await pressPanelControls('Next subscription check: Lapsed');

  expect(subscriptionService.mode.getValue()).toBe('lapsed');
});
