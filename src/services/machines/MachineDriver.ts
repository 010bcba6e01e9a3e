import type { MachineSettings } from '@/domain/machines/machine';
import { MachineError, type MachineEvent, type MachineLink } from '@/interfaces/MachineLink';
import type { Observable } from '@/interfaces/Observable';
import { Store } from '@/services/Store';

const MAX_ARM_ID = 255;
const MAX_STOP_RETRY_COUNT = 3;

export type RepEvent = Extract<MachineEvent, { armId: number }>;

interface DriverState {
  /** True from the moment Arm is written until the machine confirms that it is disarmed. */
  mayBeLoaded: boolean;
  /** A Stop was written on the current link and is not acknowledged yet. */
  isStopping: boolean;
  /** A Stop failed, or the link was lost under load. */
  isStopUnconfirmed: boolean;
}

interface Dependencies {
  /** Called when Stop keeps failing, so that the link is replaced. */
  onUnresponsive: () => void;
}

const DISARMED: DriverState = { mayBeLoaded: false, isStopping: false, isStopUnconfirmed: false };

/** Sends every command to one machine and tracks, across links, whether it may be under load. */
export class MachineDriver {
  private readonly store = new Store(DISARMED);
  readonly state: Observable<DriverState> = this.store;

  private link: MachineLink | null = null;
  private armId = 0;
  /** Receives the events of `armId`. Null while the machine must be disarmed. */
  private repListener: ((event: RepEvent) => void) | null = null;
  /** A Stop that was written in an earlier epoch does not prove that the machine is disarmed. */
  private loadEpoch = 0;
  private stopRetryCount = 0;
  private readonly stopResolvers: (() => void)[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  attachLink(link: MachineLink): void {
    this.link = link;
  }

  detachLink(): void {
    const { mayBeLoaded, isStopping } = this.store.getValue();
    const isLoadUnknown = mayBeLoaded || isStopping;
    this.link = null;
    this.settleStop({
      mayBeLoaded: isLoadUnknown,
      isStopping: false,
      isStopUnconfirmed: isLoadUnknown,
    });
  }

  configure(settings: MachineSettings): Promise<MachineSettings> {
    return this.requireLink().configure(settings);
  }

  /** Applies the load. `listener` receives this rep's events until it ends or Stop is sent. */
  arm(listener: (event: RepEvent) => void): Promise<void> {
    const link = this.requireLink();
    this.armId = (this.armId % MAX_ARM_ID) + 1;
    this.repListener = listener;
    const acknowledgement = link.arm(this.armId);
    this.markLoaded();
    return acknowledgement;
  }

  /** Writes Stop synchronously and repeats it. Resolves once it is confirmed or the link is lost. */
  stop(): Promise<void> {
    if (!this.link) return Promise.resolve();
    this.repListener = null;
    this.writeStop(this.link);
    return new Promise((resolve) => {
      this.stopResolvers.push(resolve);
      this.store.mergeValue({ isStopping: true });
    });
  }

  /** Records that the coach has checked a machine that the app cannot reach. */
  dismissLoadWarning(): void {
    if (!this.link) this.store.setValue(DISARMED);
  }

  handleEvent(event: RepEvent): void {
    const listener = this.repListener;
    if (listener && event.armId === this.armId) {
      const isDisarmed = event.type === 'status' && event.activity === 'idle';
      if (isDisarmed) this.settleStop(DISARMED);
      listener(event);
    } else if (event.type === 'status' && event.activity !== 'idle') {
      // The machine was armed from its own controls, or executed an Arm after its timeout.
      this.markLoaded();
      void this.stop();
    }
  }

  private requireLink(): MachineLink {
    if (!this.link) throw new MachineError('disconnected', 'the driver has no link');
    return this.link;
  }

  private markLoaded(): void {
    this.loadEpoch += 1;
    this.store.mergeValue({ mayBeLoaded: true });
  }

  private writeStop(link: MachineLink): void {
    const { loadEpoch } = this;
    link.stop().then(
      () => {
        if (loadEpoch === this.loadEpoch) this.settleStop(DISARMED);
      },
      () => {
        if (link === this.link && this.store.getValue().isStopping) this.retryStop(link);
      },
    );
  }

  /** It uses no timer, because timers do not fire while the app is in the background. */
  private retryStop(link: MachineLink): void {
    this.store.mergeValue({ mayBeLoaded: true, isStopUnconfirmed: true });
    this.stopRetryCount += 1;
    if (this.stopRetryCount > MAX_STOP_RETRY_COUNT) this.dependencies.onUnresponsive();
    else this.writeStop(link);
  }

  private settleStop(state: DriverState): void {
    this.loadEpoch += 1;
    this.repListener = null;
    this.stopRetryCount = 0;
    for (const resolve of this.stopResolvers.splice(0)) resolve();
    this.store.setValue(state);
  }
}
