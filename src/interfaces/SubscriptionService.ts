export interface SubscriptionService {
  getStatus: () => Promise<{ active: boolean; checkedAt: string }>;
}
