import { MachineError } from '@/interfaces/MachineLink';
import { decodeCommand, encodeResponse } from '@dev/simulator/machineCodec';
import { ManualClock } from '@tests/support/ManualClock';
import { decodeResponse } from './codec';
import { CommandQueue } from './CommandQueue';
import { RESULT_CODES } from './protocol';

let clock;
let queue;
let writePacket;

beforeEach(() => {
  clock = new ManualClock();
  writePacket = jest.fn().mockResolvedValue(undefined);
  queue = new CommandQueue({ clock, writePacket });
});

/** Resolves with "confirmed" or the error's code. */
function sendCommand(name) {
  return queue.sendCommand(name).then(
    () => 'confirmed',
    ({ code }) => code,
  );
}

function listWrittenCommands() {
  return writePacket.mock.calls.map(([packet]) => decodeCommand(packet));
}

function listWrittenNames() {
  return listWrittenCommands().map(({ name }) => name);
}

function answerCommand(index, resultCode = RESULT_CODES.success) {
  return queue.handleResponse(
    decodeResponse(encodeResponse(listWrittenCommands().at(index), resultCode)),
  );
}

it('writes a command only after the previous one is answered', () => {
  sendCommand('configure');
  sendCommand('arm');
  expect(listWrittenNames()).toEqual(['configure']);

  answerCommand(0);

  expect(listWrittenNames()).toEqual(['configure', 'arm']);
});

it('rejects a refused command', async () => {
  const outcome = sendCommand('arm');

  answerCommand(0, RESULT_CODES.notPermitted);

  expect(await outcome).toBe('refused');
});

it('accepts a response after 999 ms', async () => {
  const outcome = sendCommand('arm');
  await clock.advanceTime(999);

  answerCommand(0);

  expect(await outcome).toBe('confirmed');
});

it('times out after 1 s without retrying', async () => {
  const outcome = sendCommand('arm');

  await clock.advanceTime(1000);

  expect(await outcome).toBe('timeout');
  expect(listWrittenNames()).toEqual(['arm']);
});

it('does not confirm a command with the late response to an earlier one', async () => {
  sendCommand('arm');
  await clock.advanceTime(1000);
  const outcome = sendCommand('arm');

  answerCommand(0);
  await clock.advanceTime(1000);

  expect(await outcome).toBe('timeout');
});

it('rejects with the error of a failed write', async () => {
  writePacket.mockRejectedValueOnce(new MachineError('radioOff', 'radio is off'));

  expect(await sendCommand('arm')).toBe('radioOff');
});

it('writes Stop synchronously, ahead of a queued Arm that is then never written', () => {
  sendCommand('configure');
  sendCommand('arm');

  sendCommand('stop');
  answerCommand(0);
  answerCommand(1);

  expect(listWrittenNames()).toEqual(['configure', 'stop']);
});

it('rejects the commands that Stop overtakes as cancelled', async () => {
  const outcomes = [sendCommand('configure'), sendCommand('arm')];

  sendCommand('stop');

  expect(await Promise.all(outcomes)).toEqual(['cancelled', 'cancelled']);
});

it('holds a command back until Stop is answered', () => {
  sendCommand('stop');
  sendCommand('configure');
  expect(listWrittenNames()).toEqual(['stop']);

  answerCommand(0);

  expect(listWrittenNames()).toEqual(['stop', 'configure']);
});

it('confirms an unanswered Stop with the response to a later Stop', async () => {
  const outcomes = [sendCommand('stop'), sendCommand('stop')];

  answerCommand(1);

  expect(await Promise.all(outcomes)).toEqual(['confirmed', 'confirmed']);
});

it('keeps matching responses after the sequence number wraps', async () => {
  for (let index = 0; index < 260; index += 1) {
    const outcome = sendCommand('stop');
    answerCommand(-1);
    expect(await outcome).toBe('confirmed');
  }
});

it('rejects pending and later commands once closed', async () => {
  const pendingOutcomes = [sendCommand('configure'), sendCommand('arm')];

  queue.close();

  expect(await Promise.all([...pendingOutcomes, sendCommand('stop')])).toEqual(
    Array(3).fill('disconnected'),
  );
  expect(listWrittenNames()).toEqual(['configure']);
});
