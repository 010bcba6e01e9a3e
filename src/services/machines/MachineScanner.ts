import { noop } from 'es-toolkit';
import type { CancelTimer, Clock } from '@/interfaces/Clock';
import type {
  DiscoveredMachine,
  MachineConnector,
  MachineErrorCode,
  RadioState,
} from '@/interfaces/MachineLink';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import { Store } from '@/services/Store';

const SCAN_DURATION_MILLIS = 10_000;
/** Android silently returns no results for a sixth scan that starts within 30 s. */
const MAX_SCAN_START_COUNT = 5;
const SCAN_START_WINDOW_MILLIS = 30_000;

export interface ScanState {
  /** `unknown` until the coach first scans or connects. */
  radioState: RadioState;
  isScanning: boolean;
  hasScanned: boolean;
  scanError: MachineErrorCode | null;
  /** The results of the latest scan. */
  discoveredMachines: DiscoveredMachine[];
}

interface Dependencies {
  connector: MachineConnector;
  clock: Clock;
}

/** Tracks the radio and its permission, and runs time-limited scans. */
export class MachineScanner {
  private readonly store = new Store<ScanState>({
    radioState: 'unknown',
    isScanning: false,
    hasScanned: false,
    scanError: null,
    discoveredMachines: [],
  });
  readonly state: Observable<ScanState> = this.store;

  /** A requested scan waits until the radio is ready and Android allows another start. */
  private isScanRequested = false;
  private stopRadioScan: Unsubscribe | null = null;
  private stopWatchingRadio: Unsubscribe = noop;
  private cancelScanTimer: CancelTimer = noop;
  private readonly recentStartTimers: CancelTimer[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  /** Asks for the permission, which may show a system prompt, and starts watching the radio. */
  async requestRadio(): Promise<boolean> {
    const { connector } = this.dependencies;
    const isGranted = await connector.requestPermission();
    this.stopWatchingRadio();
    this.stopWatchingRadio = isGranted
      ? connector.watchRadioState((radioState) => this.updateScan({ radioState }))
      : noop;
    if (!isGranted) this.updateScan({ radioState: 'permissionDenied' });
    return isGranted;
  }

  async startScan(): Promise<void> {
    this.isScanRequested = true;
    await this.requestRadio();
    this.updateScan();
  }

  stopScan(scanError: MachineErrorCode | null = null): void {
    this.isScanRequested = false;
    this.updateScan({ scanError });
  }

  dispose(): void {
    this.stopScan();
    this.stopWatchingRadio();
    for (const cancelTimer of this.recentStartTimers) cancelTimer();
  }

  private updateScan(changes: Partial<ScanState> = {}): void {
    const { radioState } = { ...this.store.getValue(), ...changes };
    const isScanning = this.isScanRequested && (radioState === 'ready' || radioState === 'unknown');
    this.store.mergeValue({ ...changes, isScanning });
    if (!isScanning) {
      this.cancelScanTimer();
      this.stopRadioScan?.();
      this.stopRadioScan = null;
    } else if (radioState === 'ready' && !this.stopRadioScan) {
      this.startRadioScan();
    }
  }

  private startRadioScan(): void {
    const { connector, clock } = this.dependencies;
    if (this.recentStartTimers.length >= MAX_SCAN_START_COUNT) return;
    this.recentStartTimers.push(
      clock.setTimeout(() => {
        this.recentStartTimers.shift();
        this.updateScan();
      }, SCAN_START_WINDOW_MILLIS),
    );
    this.cancelScanTimer = clock.setTimeout(() => this.stopScan(), SCAN_DURATION_MILLIS);
    this.store.mergeValue({ hasScanned: true, scanError: null, discoveredMachines: [] });
    this.stopRadioScan = connector.startScan({
      onMachine: (machine) => this.addMachine(machine),
      onError: ({ code }) => this.stopScan(code),
    });
    // `onError` may have been called before `startScan` returned.
    this.updateScan();
  }

  private addMachine(machine: DiscoveredMachine): void {
    const { discoveredMachines } = this.store.getValue();
    if (discoveredMachines.some(({ id }) => id === machine.id)) return;
    this.store.mergeValue({ discoveredMachines: [...discoveredMachines, machine] });
  }
}
