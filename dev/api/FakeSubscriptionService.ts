import { ApiError } from '@/api/ApiError';
import { toTimestamp } from '@/domain/dates';
import type { Clock } from '@/interfaces/Clock';
import type { SubscriptionService } from '@/interfaces/SubscriptionService';
import { Store } from '@/services/Store';

export type FakeSubscriptionMode = 'server' | 'active' | 'lapsed' | 'error';

/** Overrides the server's answer to subscription checks, unless `mode` is `server`. */
export class FakeSubscriptionService {
  readonly mode = new Store<FakeSubscriptionMode>('server');

  constructor(private readonly dependencies: { clock: Clock }) {}

  readonly wrapService = (service: SubscriptionService): SubscriptionService => ({
    getStatus: async () => {
      const mode = this.mode.getValue();
      if (mode === 'server') return service.getStatus();
      if (mode === 'error') throw new ApiError({ kind: 'unreachable' });
      return { active: mode === 'active', checkedAt: toTimestamp(this.dependencies.clock.now()) };
    },
  });
}
