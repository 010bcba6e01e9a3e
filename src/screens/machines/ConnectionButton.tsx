import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { showErrorToast } from '@/components/overlays/toast';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { MachineSummary } from '@/domain/machines/machine';
import { MachineError, type MachineErrorCode } from '@/interfaces/MachineLink';

const FAILURE_MESSAGES: Partial<Record<MachineErrorCode, string>> = {
  radioOff: 'Turn Bluetooth on, then try again.',
  permissionDenied: 'Allow Towline to use Bluetooth in Settings, then try again.',
  radioUnsupported: 'This device has no Bluetooth Low Energy.',
  unsupportedMachine: 'This machine is not supported by this app.',
  invalidResponse: 'Its answer could not be read. Restart the machine, then try again.',
};

function describeFailure(error: unknown, machineName: string): [title: string, message: string] {
  if (!(error instanceof MachineError)) {
    return [`Couldn’t remember ${machineName}`, 'Check that the device has free storage.'];
  }
  const defaultMessage = 'Check that it is on, nearby and not connected to another tablet.';
  return [`Couldn’t connect to ${machineName}`, FAILURE_MESSAGES[error.code] ?? defaultMessage];
}

interface ConnectionButtonProps extends Pick<ButtonProps, 'style'> {
  machine: MachineSummary;
}

/** Connect, Cancel or Disconnect, according to the machine's status. */
export function ConnectionButton({ machine, style }: ConnectionButtonProps): ReactNode {
  const { machines } = useCoachServices();
  const { id, name, status } = machine;
  const disconnectMachine = useAction(`Couldn’t disconnect ${name}`, () =>
    machines.disconnectMachine(id),
  );

  function connectMachine(): void {
    machines
      .connectMachine(id)
      .catch((error: unknown) => showErrorToast(...describeFailure(error, name)));
  }

  if (status === 'disconnected') {
    return (
      <Button
        label="Connect"
        aria-label={`Connect ${name}`}
        variant="secondary"
        style={style}
        onPress={connectMachine}
      />
    );
  }
  const isConnected = status === 'connected';
  return (
    <Button
      label={isConnected ? 'Disconnect' : 'Cancel'}
      aria-label={isConnected ? `Disconnect ${name}` : `Cancel connecting to ${name}`}
      variant="neutral"
      style={style}
      isBusy={disconnectMachine.isRunning}
      onPress={disconnectMachine.run}
    />
  );
}
