// An EAS Build hook: fails a release build that would refuse its API address at launch.
import { parseApiUrl } from '@/adapters/parseApiUrl';

if (process.env.EAS_BUILD_PROFILE !== 'development') {
  parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: false });
}
