export function SubscriptionBanner(): null {
  return null;
}
