export function SubscriptionRequiredScreen(): null {
  return null;
}
