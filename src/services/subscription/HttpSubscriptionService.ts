import type { ApiSchemas } from '@/api/apiTypes';
import type { CoachApi } from '@/api/CoachApi';
import type { SubscriptionService } from '@/interfaces/SubscriptionService';

export class HttpSubscriptionService implements SubscriptionService {
  constructor(private readonly dependencies: { api: CoachApi }) {}

  getStatus(): Promise<ApiSchemas['SubscriptionResponse']> {
    return this.dependencies.api.getSubscription();
  }
}
