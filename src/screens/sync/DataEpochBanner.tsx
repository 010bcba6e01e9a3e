export function DataEpochBanner(): null {
  return null;
}
