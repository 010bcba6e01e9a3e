import type { CoachApi } from '@/api/CoachApi';
import type { Clock } from '@/interfaces/Clock';
import { RetryTimer } from './RetryTimer';

interface CursorSocketDependencies {
  api: CoachApi;
  clock: Clock;
  /** Called after connecting, and after each commit for this coach. */
  onCursor: (cursor: number) => void;
}

/** Keeps the server's event WebSocket open. */
export class CursorSocket {
  private readonly reconnectTimer: RetryTimer;
  private closeSocket: (() => void) | null = null;

  constructor(private readonly dependencies: CursorSocketDependencies) {
    this.reconnectTimer = new RetryTimer(dependencies.clock, () => this.reconnect());
  }

  /** Replaces an open socket too: after a network change it can be dead without a close event. */
  reconnect(): void {
    this.disconnect();
    let isCurrent = true;
    const socket = this.dependencies.api.openCursorSocket({
      onCursor: (cursor) => {
        if (!isCurrent) return;
        this.reconnectTimer.resetBackOff();
        this.dependencies.onCursor(cursor);
      },
      onClose: () => {
        if (isCurrent) this.reconnectTimer.scheduleRetry();
      },
    });
    this.closeSocket = () => {
      isCurrent = false;
      socket?.close();
    };
  }

  disconnect(): void {
    this.reconnectTimer.cancelCall();
    this.closeSocket?.();
    this.closeSocket = null;
  }
}
