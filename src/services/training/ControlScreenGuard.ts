import type { Device } from '@/interfaces/Device';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import type { MachineRegistry } from '@/services/machines/MachineRegistry';
import { Store } from '@/services/Store';

interface Dependencies {
  machines: Pick<MachineRegistry, 'stopAllMachines'>;
  device: Pick<Device, 'isInForeground' | 'setKeepAwake'>;
}

/** Ensures that a machine is armed only while a screen with a Stop button is in the foreground. */
export class ControlScreenGuard {
  private readonly store = new Store(false);
  readonly isOpen: Observable<boolean> = this.store;

  private screen: { sessionId: string } | null = null;
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly dependencies: Dependencies) {
    const { device, machines } = dependencies;
    this.unsubscribe = device.isInForeground.subscribe(() => {
      if (!device.isInForeground.getValue()) machines.stopAllMachines();
    });
  }

  /** Returns the function that closes the screen and sends Stop. */
  openScreen(sessionId: string): () => void {
    const screen = { sessionId };
    this.setScreen(screen);
    return () => {
      this.dependencies.machines.stopAllMachines();
      // The next screen may have opened before this one closes.
      if (this.screen === screen) this.setScreen(null);
    };
  }

  isArmAllowed(sessionId: string): boolean {
    return (
      this.screen?.sessionId === sessionId && this.dependencies.device.isInForeground.getValue()
    );
  }

  dispose(): void {
    this.unsubscribe();
    this.screen = null;
    this.dependencies.device.setKeepAwake(false);
  }

  private setScreen(screen: { sessionId: string } | null): void {
    this.screen = screen;
    // A screen that locks itself would leave the foreground and stop the machines.
    this.dependencies.device.setKeepAwake(screen !== null);
    this.store.setValue(screen !== null);
  }
}
