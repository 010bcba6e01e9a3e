import { round } from 'es-toolkit';
import type { Profile } from '@/domain/entities';

/** Returns the change of v0, to 0.1%, from the last to the first of newest-first `profiles`. */
export function calculateV0ChangePct(profiles: Pick<Profile, 'v0'>[]): number | null {
  const [latestProfile, ...earlierProfiles] = profiles;
  const oldestProfile = earlierProfiles.at(-1);
  if (!latestProfile || !oldestProfile || oldestProfile.v0 <= 0) return null;
  return round((latestProfile.v0 / oldestProfile.v0 - 1) * 100, 1);
}
