import { parseApiUrl } from './parseApiUrl';

it('refuses an HTTP address in a release build', () => {
  expect(() => parseApiUrl('http://api.club.example', { allowsHttp: false })).toThrow(
    'EXPO_PUBLIC_API_URL must start with https://; got "http://api.club.example".',
  );
});

it('accepts an HTTP address in a development build', () => {
  expect(parseApiUrl('http://localhost:8000', { allowsHttp: true })).toBe('http://localhost:8000');
});

it('refuses a missing address', () => {
  expect(() => parseApiUrl(undefined, { allowsHttp: true })).toThrow('EXPO_PUBLIC_API_URL');
});

it('removes surrounding spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.club.example/ ', { allowsHttp: false })).toBe(
    'https://api.club.example',
  );
});
