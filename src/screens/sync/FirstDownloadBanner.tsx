export function FirstDownloadBanner(): null {
  return null;
}
