import {
  bleModule,
  createNativeError,
  disconnectDevice,
  failMonitors,
  nativeState,
  resetBleModule,
  sendNotification,
  SERVICE_UUID,
} from '@tests/support/fakeBleModule';
import { ManualClock } from '@tests/support/ManualClock';
import { BlePlxTransport } from '../BlePlxTransport';

const ADDRESS = { serviceUuid: SERVICE_UUID, characteristicUuid: 'characteristic' };

const clock = new ManualClock();
let transport;

async function connectDevice(deviceId = 'first') {
  const onConnectionLost = jest.fn();
  const onValue = jest.fn();
  const connection = await transport.connect({
    deviceId,
    serviceUuid: SERVICE_UUID,
    onConnectionLost,
  });
  connection.monitor(ADDRESS, onValue);
  return { connection, onConnectionLost, onValue };
}

beforeEach(() => {
  transport = new BlePlxTransport();
});

afterEach(resetBleModule);

it('decodes a read value from base64', async () => {
  const { connection } = await connectDevice();

  expect(await connection.read(ADDRESS)).toEqual(Uint8Array.of(1, 2, 255));
});

it('hands a write to the native module synchronously, as base64 with a response', async () => {
  const { connection } = await connectDevice();

  connection.write(ADDRESS, Uint8Array.of(1, 2, 255));

  expect(bleModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
    'first',
    SERVICE_UUID,
    'characteristic',
    'AQL/',
    true,
    expect.anything(),
  );
});

it.each([
  ['DeviceDisconnected', 'disconnected'],
  ['OperationTimedOut', 'timeout'],
  ['CharacteristicWriteFailed', 'connectionFailed'],
])('maps a write that fails with %s to %s', async (codeName, code) => {
  const { connection } = await connectDevice();
  bleModule.writeCharacteristicForDevice.mockRejectedValueOnce(createNativeError(codeName));

  await expect(connection.write(ADDRESS, Uint8Array.of(1))).rejects.toMatchObject({ code });
});

it('keeps the monitors of two devices separate', async () => {
  const first = await connectDevice('first');
  const second = await connectDevice('second');

  sendNotification('first', 'AQ==');
  sendNotification('second', 'Ag==');

  expect(first.onValue.mock.calls).toEqual([[Uint8Array.of(1)]]);
  expect(second.onValue.mock.calls).toEqual([[Uint8Array.of(2)]]);
});

it('reports a lost connection once, although its monitor fails too', async () => {
  const { onConnectionLost } = await connectDevice();

  disconnectDevice('first');
  await clock.advanceTime(0);

  expect(onConnectionLost).toHaveBeenCalledTimes(1);
});

it('does not report a requested disconnection as lost', async () => {
  const { connection, onConnectionLost } = await connectDevice();

  await connection.disconnect();
  await clock.advanceTime(0);

  expect(nativeState.connectedIds.size).toBe(0);
  expect(onConnectionLost).not.toHaveBeenCalled();
});

it('ends a connection whose monitor has failed', async () => {
  const { onConnectionLost } = await connectDevice();

  failMonitors('first', 'CharacteristicNotifyChangeFailed');
  await clock.advanceTime(0);

  expect(nativeState.connectedIds.size).toBe(0);
  expect(onConnectionLost).toHaveBeenCalledTimes(1);
});

it('replaces an open connection and notifies only the new one', async () => {
  const previous = await connectDevice();
  const current = await connectDevice();
  await clock.advanceTime(0);

  sendNotification('first', 'AQ==');

  expect(previous.onConnectionLost).toHaveBeenCalledTimes(1);
  expect(previous.onValue).not.toHaveBeenCalled();
  expect(current.onConnectionLost).not.toHaveBeenCalled();
  expect(current.onValue).toHaveBeenCalledTimes(1);
});

it('does not write through a closed connection to its successor', async () => {
  const { connection } = await connectDevice();
  await connectDevice();

  await expect(connection.write(ADDRESS, Uint8Array.of(1))).rejects.toMatchObject({
    code: 'disconnected',
  });
  expect(bleModule.writeCharacteristicForDevice).not.toHaveBeenCalled();
});

it('does not disconnect the successor of a closed connection', async () => {
  const { connection } = await connectDevice();
  await connectDevice();

  await connection.disconnect();

  expect(nativeState.connectedIds).toContain('first');
});
