import { DeviceEventEmitter, NativeModules } from 'react-native';

export const SERVICE_UUID = '0000aaaa-0000-1000-8000-00805f9b34fb';

function createInitialState() {
  return {
    adapterState: 'PoweredOn',
    offeredServiceUuids: [SERVICE_UUID],
    isScanning: false,
    connectedIds: new Set<string>(),
    discoveredIds: new Set<string>(),
    monitors: new Map<string, { deviceId: string; reject: (error: Error) => void }>(),
  };
}

export const nativeState = createInitialState();

/** The native modules send an error as JSON in the message. */
export function createNativeError(codeName: string) {
  const errorCode = jest.requireActual('react-native-ble-plx').BleErrorCode[codeName];
  return new Error(JSON.stringify({ errorCode }));
}

function endMonitor(transactionId: string, codeName: string) {
  nativeState.monitors.get(transactionId)?.reject(createNativeError(codeName));
  nativeState.monitors.delete(transactionId);
}

function listTransactionIds(deviceId: string) {
  return [...nativeState.monitors].flatMap(([id, monitor]) =>
    monitor.deviceId === deviceId ? id : [],
  );
}

export function failMonitors(deviceId: string, codeName: string) {
  for (const transactionId of listTransactionIds(deviceId)) endMonitor(transactionId, codeName);
}

/** As on Android, the event carries no error, whatever the cause. */
export function disconnectDevice(deviceId: string) {
  nativeState.connectedIds.delete(deviceId);
  nativeState.discoveredIds.delete(deviceId);
  failMonitors(deviceId, 'DeviceDisconnected');
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: deviceId }]);
}

export function sendNotification(deviceId: string, value: string) {
  for (const transactionId of listTransactionIds(deviceId)) {
    DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
  }
}

export function sendAdvertisement(device: object) {
  if (nativeState.isScanning) DeviceEventEmitter.emit('ScanEvent', [null, device]);
}

export function failScan(codeName: string) {
  nativeState.isScanning = false;
  DeviceEventEmitter.emit('ScanEvent', [createNativeError(codeName).message, null]);
}

export function setAdapterState(adapterState: string) {
  nativeState.adapterState = adapterState;
  DeviceEventEmitter.emit('StateChangeEvent', adapterState);
}

function assertConnected(deviceId: string) {
  if (!nativeState.connectedIds.has(deviceId)) throw createNativeError('DeviceNotConnected');
}

function assertDiscovered(deviceId: string) {
  assertConnected(deviceId);
  if (!nativeState.discoveredIds.has(deviceId)) throw createNativeError('ServiceNotFound');
}

/**
 * The native half of react-native-ble-plx, modelled on its Android source. The library's own
 * `BleManager` runs on top of it, so import this file before anything that imports the library.
 */
export const bleModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  destroyClient: async () => undefined,
  state: async () => nativeState.adapterState,
  startDeviceScan: jest.fn(async () => {
    nativeState.isScanning = true;
  }),
  stopDeviceScan: async () => {
    nativeState.isScanning = false;
  },
  isDeviceConnected: async (id: string) => nativeState.connectedIds.has(id),
  connectToDevice: jest.fn(async (id: string) => {
    if (nativeState.connectedIds.has(id)) throw createNativeError('DeviceAlreadyConnected');
    nativeState.connectedIds.add(id);
    return { id };
  }),
  cancelDeviceConnection: async (id: string) => {
    // A native call runs after the JavaScript that made it.
    await Promise.resolve();
    assertConnected(id);
    disconnectDevice(id);
    return { id };
  },
  discoverAllServicesAndCharacteristicsForDevice: async (id: string) => {
    assertConnected(id);
    nativeState.discoveredIds.add(id);
    return { id };
  },
  servicesForDevice: async () => nativeState.offeredServiceUuids.map((uuid) => ({ uuid })),
  requestMTUForDevice: jest.fn(async (id: string) => ({ id })),
  requestConnectionPriorityForDevice: jest.fn(async (id: string) => ({ id })),
  readCharacteristicForDevice: jest.fn(async (id: string) => {
    assertDiscovered(id);
    return { value: 'AQL/' };
  }),
  writeCharacteristicForDevice: jest.fn(async (id: string) => {
    assertDiscovered(id);
    return {};
  }),
  monitorCharacteristicForDevice: (
    ...[deviceId, , , transactionId]: [string, string, string, string]
  ) =>
    new Promise((_resolve, reject) => {
      assertDiscovered(deviceId);
      endMonitor(transactionId, 'OperationCancelled');
      nativeState.monitors.set(transactionId, { deviceId, reject });
    }),
};

NativeModules.BlePlx = bleModule;

export async function resetBleModule() {
  const { BleManager } = jest.requireActual('react-native-ble-plx');
  await new BleManager().destroy();
  Object.assign(nativeState, createInitialState());
  jest.clearAllMocks();
}
