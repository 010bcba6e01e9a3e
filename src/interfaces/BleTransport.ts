import type { MachineError, RadioState } from './MachineLink';
import type { Unsubscribe } from './Observable';

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

interface Advertisement {
  deviceId: string;
  name: string | null;
  /** The data advertised under the scanned service's UUID; empty if there is none. */
  serviceData: Uint8Array;
}

export interface AdvertisementListener {
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: (error: MachineError) => void;
}

export interface ConnectionRequest {
  deviceId: string;
  /** A device without this service is disconnected and rejected as `unsupportedMachine`. */
  serviceUuid: string;
  /** Called at most once, when the connection or a monitor fails; never after `disconnect`. */
  onConnectionLost: () => void;
}

/** Operations reach the device in the order of the calls. */
export interface BleConnection {
  read: (address: CharacteristicAddress) => Promise<Uint8Array>;
  write: (address: CharacteristicAddress, value: Uint8Array) => Promise<void>;
  /** Subscribes to notifications or indications until the connection ends. */
  monitor: (address: CharacteristicAddress, listener: (value: Uint8Array) => void) => void;
  /** Never rejects. */
  disconnect: () => Promise<void>;
}

/** Moves bytes over Bluetooth LE without interpreting them. Methods reject with `MachineError`. */
export interface BleTransport {
  requestPermission: () => Promise<boolean>;
  /** Reports the current state, then each change. */
  watchRadioState: (listener: (state: RadioState) => void) => Unsubscribe;
  /** Reports each advertisement of `serviceUuid`. One scan runs at a time, on a ready radio. */
  startScan: (serviceUuid: string, listener: AdvertisementListener) => Unsubscribe;
  connect: (request: ConnectionRequest) => Promise<BleConnection>;
}
