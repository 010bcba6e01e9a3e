/** Validates the `EXPO_PUBLIC_API_URL` setting and returns it without a trailing slash. */
export function parseApiUrl(
  value: string | undefined,
  { allowsHttp }: { allowsHttp: boolean },
): string {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  const schemes = allowsHttp ? ['https://', 'http://'] : ['https://'];
  if (!schemes.some((scheme) => apiUrl.startsWith(scheme))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with ${schemes.join(' or ')}; got "${apiUrl}".`,
    );
  }
  return apiUrl;
}
