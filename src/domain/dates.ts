import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import type { Timestamp } from './entities';

export function toTimestamp(epochMillis: number): Timestamp {
  return new Date(epochMillis).toISOString();
}

/** Returns "Today", "Yesterday", "Tue 5 Jan" or, in another year than `now`, "Tue 5 Jan 2026". */
export function formatDay(timestamp: Timestamp, now: number): string {
  const ageDays = differenceInCalendarDays(now, timestamp);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Returns "5 Jan 2027". */
export function formatDate(date: Timestamp | number): string {
  return format(date, 'd MMM yyyy');
}

export function formatTimeOfDay(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

/** Returns "2:48" or, from one hour, "1:02:48". A negative `durationMillis` gives "0:00". */
export function formatElapsedTime(durationMillis: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMillis / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
