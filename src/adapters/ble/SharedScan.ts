import { toByteArray } from 'base64-js';
import { noop } from 'es-toolkit';
import { type BleManager, type Device, ScanMode } from 'react-native-ble-plx';
import type { AdvertisementListener } from '@/interfaces/BleTransport';
import type { Clock } from '@/interfaces/Clock';
import type { Unsubscribe } from '@/interfaces/Observable';
import { toMachineError } from './toMachineError';

/** Android allows five scan starts per 30 s, which scans of this duration cannot exceed. */
const MIN_SCAN_DURATION_MILLIS = 6500;

interface Dependencies {
  manager: BleManager;
  clock: Clock;
  serviceUuid: string;
}

/** One native scan. It outlives a brief listener, so that the next one joins instead of restarting. */
export class SharedScan {
  hasEnded = false;
  private readonly listeners = new Set<AdvertisementListener>();
  private hasReachedMinDuration = false;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { manager, clock, serviceUuid } = this.dependencies;
    // Without duplicates iOS would hide from a joining listener what it has already reported.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    manager
      .startDeviceScan([serviceUuid], options, (error, device) => {
        if (device) this.reportDevice(device);
        else this.reportError(error);
      })
      .catch((error: unknown) => this.reportError(error));
    clock.setTimeout(() => {
      this.hasReachedMinDuration = true;
      this.stopIfUnused();
    }, MIN_SCAN_DURATION_MILLIS);
  }

  addListener(listener: AdvertisementListener): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      this.stopIfUnused();
    };
  }

  private reportDevice({ id, localName, name, serviceData }: Device): void {
    const advertisement = {
      deviceId: id,
      // The system caches `name`; `localName` is what the device advertises now.
      name: localName ?? name,
      serviceData: toByteArray(serviceData?.[this.dependencies.serviceUuid] ?? ''),
    };
    for (const listener of this.listeners) listener.onAdvertisement(advertisement);
  }

  private reportError(error: unknown): void {
    if (this.hasEnded) return;
    this.stop();
    for (const listener of this.listeners) listener.onError(toMachineError(error, 'scanFailed'));
  }

  private stopIfUnused(): void {
    if (this.hasReachedMinDuration && this.listeners.size === 0) this.stop();
  }

  private stop(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    // Stopping fails only if there is no native scan left to stop.
    this.dependencies.manager.stopDeviceScan().catch(noop);
  }
}
