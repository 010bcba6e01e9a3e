import { MACHINE_TYPE_LABELS } from '@/domain/labels';
import { normalizeName } from '@/domain/text';
import type { BleTransport } from '@/interfaces/BleTransport';
import type { Clock } from '@/interfaces/Clock';
import type {
  MachineConnector,
  MachineEvent,
  MachineLink,
  RadioState,
  ScanListener,
} from '@/interfaces/MachineLink';
import type { Unsubscribe } from '@/interfaces/Observable';
import { decodeIdentity } from './codec';
import { GattMachineLink } from './GattMachineLink';
import { MACHINE_SERVICE_UUID } from './protocol';

interface Dependencies {
  transport: BleTransport;
  clock: Clock;
}

export class GattMachineConnector implements MachineConnector {
  constructor(private readonly dependencies: Dependencies) {}

  requestPermission(): Promise<boolean> {
    return this.dependencies.transport.requestPermission();
  }

  watchRadioState(listener: (state: RadioState) => void): Unsubscribe {
    return this.dependencies.transport.watchRadioState(listener);
  }

  startScan({ onMachine, onError }: ScanListener): Unsubscribe {
    return this.dependencies.transport.startScan(MACHINE_SERVICE_UUID, {
      onError,
      onAdvertisement: ({ deviceId, name, serviceData }) => {
        const identity = decodeIdentity(serviceData);
        if (!identity) return;
        const displayName = normalizeName(name ?? '') || MACHINE_TYPE_LABELS[identity.type];
        onMachine({ id: deviceId, name: displayName, ...identity });
      },
    });
  }

  async connect(machineId: string, listener: (event: MachineEvent) => void): Promise<MachineLink> {
    const { transport, clock } = this.dependencies;
    let link: GattMachineLink | null = null;
    const connection = await transport.connect({
      deviceId: machineId,
      serviceUuid: MACHINE_SERVICE_UUID,
      onConnectionLost: () => link?.handleConnectionLoss(),
    });
    link = new GattMachineLink({ connection, clock, listener });
    try {
      await link.open();
      return link;
    } catch (error) {
      await link.disconnect();
      throw error;
    }
  }
}
