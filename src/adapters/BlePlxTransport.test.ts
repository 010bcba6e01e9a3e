import { PermissionsAndroid, Platform } from 'react-native';
import {
  bleModule,
  createNativeError,
  failScan,
  nativeState,
  resetBleModule,
  sendAdvertisement,
  SERVICE_UUID,
  setAdapterState,
} from '@tests/support/fakeBleModule';
import { ManualClock } from '@tests/support/ManualClock';
import { BlePlxTransport } from './BlePlxTransport';

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
const request = { deviceId: 'first', serviceUuid: SERVICE_UUID, onConnectionLost: jest.fn() };

let clock;
let transport;

function setPlatform(name, version = 34) {
  Object.defineProperties(Platform, { OS: { value: name }, Version: { value: version } });
}

async function startScan() {
  const listener = { onAdvertisement: jest.fn(), onError: jest.fn() };
  const stopScan = transport.startScan(SERVICE_UUID, listener);
  await clock.advanceTime(0);
  return { ...listener, stopScan };
}

beforeEach(() => {
  setPlatform('android');
  clock = new ManualClock();
  transport = new BlePlxTransport();
});

afterEach(resetBleModule);

describe('permission', () => {
  it('creates no manager before the first use', () => {
    expect(bleModule.createClient).not.toHaveBeenCalled();
  });

  it.each([
    [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
    [30, [ACCESS_FINE_LOCATION]],
  ])('is granted on Android API level %d by %j', async (apiLevel, permissions) => {
    setPlatform('android', apiLevel);
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue(Object.fromEntries(permissions.map((name) => [name, 'granted'])));

    expect(await transport.requestPermission()).toBe(true);
    expect(requestMultiple).toHaveBeenCalledWith(permissions);
  });

  it('is denied when Android grants only one of two permissions', async () => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [BLUETOOTH_SCAN]: 'granted', [BLUETOOTH_CONNECT]: 'never_ask_again' });

    expect(await transport.requestPermission()).toBe(false);
  });

  it.each([
    ['PoweredOn', true],
    ['PoweredOff', true],
    ['Unauthorized', false],
  ])('waits for the iOS prompt, after which %s gives %s', async (adapterState, expected) => {
    setPlatform('ios');
    setAdapterState('Unknown');
    const permission = transport.requestPermission();
    await clock.advanceTime(5000);

    setAdapterState(adapterState);

    expect(await permission).toBe(expected);
  });
});

it('reports the current radio state and each change', async () => {
  const states = [];
  transport.watchRadioState((state) => states.push(state));
  await clock.advanceTime(0);

  ['PoweredOff', 'Unauthorized', 'Unsupported'].forEach(setAdapterState);

  expect(states).toEqual(['ready', 'radioOff', 'permissionDenied', 'radioUnsupported']);
});

describe('scan', () => {
  it('reports the advertised name and service data', async () => {
    const { onAdvertisement } = await startScan();

    sendAdvertisement({
      id: 'first',
      name: 'Cached',
      localName: 'Lane 1',
      serviceData: { [SERVICE_UUID]: 'AQA=' },
    });

    expect(onAdvertisement).toHaveBeenCalledWith({
      deviceId: 'first',
      name: 'Lane 1',
      serviceData: Uint8Array.of(1, 0),
    });
  });

  it.each([
    ['BluetoothPoweredOff', 'radioOff'],
    ['BluetoothUnauthorized', 'permissionDenied'],
    ['LocationServicesDisabled', 'locationDisabled'],
    ['ScanStartFailed', 'scanFailed'],
  ])('maps %s to %s', async (codeName, code) => {
    const { onError } = await startScan();

    failScan(codeName);

    expect(onError.mock.calls).toEqual([[expect.objectContaining({ code })]]);
  });

  it('stops the native scan', async () => {
    const { stopScan } = await startScan();

    stopScan();

    expect(nativeState.isScanning).toBe(false);
  });
});

describe('connect', () => {
  it('requests a larger MTU and high priority on Android', async () => {
    await transport.connect(request);

    expect(bleModule.requestMTUForDevice).toHaveBeenCalledWith('first', 247, expect.anything());
    expect(bleModule.requestConnectionPriorityForDevice).toHaveBeenCalledWith(
      'first',
      1,
      expect.anything(),
    );
  });

  it('succeeds when the MTU request is refused', async () => {
    bleModule.requestMTUForDevice.mockRejectedValueOnce(createNativeError('DeviceMTUChangeFailed'));

    await transport.connect(request);

    expect(nativeState.connectedIds).toContain('first');
  });

  it('disconnects a device that lacks the service', async () => {
    nativeState.offeredServiceUuids = [];

    await expect(transport.connect(request)).rejects.toMatchObject({ code: 'unsupportedMachine' });
    expect(nativeState.connectedIds.size).toBe(0);
  });

  it('recovers on iOS from a device that was left connected', async () => {
    setPlatform('ios');
    nativeState.connectedIds.add('first');
    await expect(transport.connect(request)).rejects.toMatchObject({ code: 'connectionFailed' });

    await expect(transport.connect(request)).resolves.toBeDefined();
  });

  it('maps the cancellation that ends a timed-out attempt to connectionFailed', async () => {
    bleModule.connectToDevice.mockRejectedValueOnce(createNativeError('OperationCancelled'));

    await expect(transport.connect(request)).rejects.toMatchObject({ code: 'connectionFailed' });
  });
});
