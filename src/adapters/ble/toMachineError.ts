import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { MachineError, type MachineErrorCode } from '@/interfaces/MachineLink';

const MACHINE_ERROR_CODES: Partial<Record<BleErrorCode, MachineErrorCode>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'radioOff',
  [BleErrorCode.BluetoothResetting]: 'radioOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'radioUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationDisabled',
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  [BleErrorCode.OperationTimedOut]: 'timeout',
  [BleErrorCode.ServiceNotFound]: 'unsupportedMachine',
  [BleErrorCode.CharacteristicNotFound]: 'unsupportedMachine',
};

/** Maps a react-native-ble-plx error; `defaultCode` covers those without a specific meaning. */
export function toMachineError(error: unknown, defaultCode: MachineErrorCode): MachineError {
  if (error instanceof MachineError) return error;
  const code = error instanceof BleError ? MACHINE_ERROR_CODES[error.errorCode] : undefined;
  return new MachineError(code ?? defaultCode, String(error));
}
