import type { Repositories } from '@/database/createRepositories';
import { formatCount } from '@/domain/text';

/** Returns "24 athletes and 1,200 results", for a confirmation that names what is at stake. */
export async function describeLocalData({ athletes, reps }: Repositories): Promise<string> {
  const athleteCount = (await athletes.listAthletes()).length;
  const repCount = await reps.countReps({});
  return `${formatCount(athleteCount, 'athlete')} and ${formatCount(repCount, 'result')}`;
}
