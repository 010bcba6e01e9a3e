import { fromByteArray, toByteArray } from 'base64-js';
import { noop } from 'es-toolkit';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import type {
  BleConnection,
  CharacteristicAddress,
  ConnectionRequest,
} from '@/interfaces/BleTransport';
import { MachineError } from '@/interfaces/MachineLink';
import { toMachineError } from './toMachineError';

/**
 * The library addresses a device, not a connection. Once this object is closed it therefore makes
 * no further call, which would act on the device's next connection.
 */
export class BlePlxConnection implements BleConnection {
  private readonly disconnectionSubscription: Subscription;
  private closing: Promise<void> | null = null;

  constructor(
    private readonly manager: BleManager,
    private readonly request: ConnectionRequest,
  ) {
    // The callback's error is always null on Android, so it cannot tell a loss from a request.
    this.disconnectionSubscription = manager.onDeviceDisconnected(request.deviceId, () => {
      void this.dropConnection();
    });
  }

  async read({ serviceUuid, characteristicUuid }: CharacteristicAddress): Promise<Uint8Array> {
    const { value } = await this.runOperation((deviceId) =>
      this.manager.readCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid),
    );
    return toByteArray(value ?? '');
  }

  async write(
    { serviceUuid, characteristicUuid }: CharacteristicAddress,
    value: Uint8Array,
  ): Promise<void> {
    await this.runOperation((deviceId) =>
      this.manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        fromByteArray(value),
      ),
    );
  }

  /** The library generates the transaction id: a reused one would cancel another monitor. */
  monitor(
    { serviceUuid, characteristicUuid }: CharacteristicAddress,
    listener: (value: Uint8Array) => void,
  ): void {
    if (this.closing) return;
    this.manager.monitorCharacteristicForDevice(
      this.request.deviceId,
      serviceUuid,
      characteristicUuid,
      (error, characteristic) => {
        // An error ends the monitor permanently, and only a new connection subscribes again.
        if (error) void this.dropConnection();
        else if (!this.closing) listener(toByteArray(characteristic?.value ?? ''));
      },
    );
  }

  /** Disconnecting also ends every monitor. */
  disconnect(): Promise<void> {
    this.disconnectionSubscription.remove();
    // The library rejects if the device has already disconnected, which is the requested outcome.
    this.closing ??= this.manager.cancelDeviceConnection(this.request.deviceId).then(noop, noop);
    return this.closing;
  }

  /** Disconnects, and reports the connection as lost unless it was already closed. */
  dropConnection(): Promise<void> {
    if (this.closing) return this.closing;
    const closing = this.disconnect();
    this.request.onConnectionLost();
    return closing;
  }

  private async runOperation<T>(operation: (deviceId: string) => Promise<T>): Promise<T> {
    const { deviceId } = this.request;
    if (this.closing) throw new MachineError('disconnected', `connection to ${deviceId} is closed`);
    try {
      return await operation(deviceId);
    } catch (error) {
      throw toMachineError(error, 'connectionFailed');
    }
  }
}
