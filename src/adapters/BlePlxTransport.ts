import { toByteArray } from 'base64-js';
import { noop, once } from 'es-toolkit';
import { Platform } from 'react-native';
import { BleManager, ConnectionPriority, ScanMode, State } from 'react-native-ble-plx';
import type {
  AdvertisementListener,
  BleConnection,
  BleTransport,
  ConnectionRequest,
} from '@/interfaces/BleTransport';
import { MachineError, type RadioState } from '@/interfaces/MachineLink';
import type { Unsubscribe } from '@/interfaces/Observable';
import { BlePlxConnection } from './ble/BlePlxConnection';
import { requestAndroidPermissions } from './ble/requestAndroidPermissions';
import { toMachineError } from './ble/toMachineError';

/** iOS would otherwise wait without limit for a machine that is off. */
const CONNECTION_TIMEOUT_MILLIS = 8000;
/** The largest MTU that fits one link-layer packet. */
const REQUESTED_MTU = 247;

const RADIO_STATES: Record<State, RadioState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'radioOff',
  [State.Unsupported]: 'radioUnsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'radioOff',
  [State.PoweredOn]: 'ready',
};

export class BlePlxTransport implements BleTransport {
  /** Lazy, because creating the manager shows the iOS permission prompt. */
  private readonly getManager = once(() => new BleManager());
  private readonly connections = new Map<string, BlePlxConnection>();

  async requestPermission(): Promise<boolean> {
    if (Platform.OS === 'android') return requestAndroidPermissions(Platform.Version);
    return (await this.waitForRadioState()) !== 'permissionDenied';
  }

  /** Android reports only the adapter here; its permission comes from `requestPermission`. */
  watchRadioState(listener: (state: RadioState) => void): Unsubscribe {
    const emitsCurrentState = true;
    const subscription = this.getManager().onStateChange(
      (state) => listener(RADIO_STATES[state]),
      emitsCurrentState,
    );
    return () => subscription.remove();
  }

  startScan(serviceUuid: string, listener: AdvertisementListener): Unsubscribe {
    const manager = this.getManager();
    const reportError = (error: unknown): void =>
      listener.onError(toMachineError(error, 'scanFailed'));
    // Without duplicates, iOS may report a device only once, before its scan response has arrived.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    manager
      .startDeviceScan([serviceUuid], options, (error, device) => {
        if (!device) {
          reportError(error);
          return;
        }
        listener.onAdvertisement({
          deviceId: device.id,
          // The system caches `name`; `localName` is what the device advertises now.
          name: device.localName ?? device.name,
          serviceData: toByteArray(device.serviceData?.[serviceUuid] ?? ''),
        });
      })
      .catch(reportError);
    // Stopping fails only if there is no native scan left to stop.
    return () => void manager.stopDeviceScan().catch(noop);
  }

  async connect(request: ConnectionRequest): Promise<BleConnection> {
    const { deviceId } = request;
    const manager = this.getManager();
    await this.waitForRadioState();
    // Android disconnects a connected device first. Doing so here, and waiting, keeps the end of
    // the previous connection from being taken for the end of this one.
    await this.connections.get(deviceId)?.dropConnection();

    let connection: BlePlxConnection | undefined;
    try {
      await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MILLIS });
      connection = new BlePlxConnection(manager, request);
      this.connections.set(deviceId, connection);
      await this.prepareConnection(request);
      return connection;
    } catch (error) {
      // A device left connected natively would fail every later attempt on iOS.
      await (connection?.disconnect() ?? manager.cancelDeviceConnection(deviceId).catch(noop));
      throw toMachineError(error, 'connectionFailed');
    }
  }

  private async prepareConnection({ deviceId, serviceUuid }: ConnectionRequest): Promise<void> {
    const manager = this.getManager();
    const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    if (!serviceUUIDs?.includes(serviceUuid)) {
      throw new MachineError('unsupportedMachine', `${deviceId} has no service ${serviceUuid}`);
    }
    // iOS negotiates both by itself. A device may refuse either, which only lowers throughput.
    if (Platform.OS !== 'android') return;
    await Promise.allSettled([
      manager.requestMTUForDevice(deviceId, REQUESTED_MTU),
      manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High),
    ]);
  }

  /** On iOS the state is unknown, and every call fails, until the permission prompt is answered. */
  private waitForRadioState(): Promise<RadioState> {
    return new Promise((resolve) => {
      const unsubscribe = this.watchRadioState((state) => {
        if (state === 'unknown') return;
        unsubscribe();
        resolve(state);
      });
    });
  }
}
