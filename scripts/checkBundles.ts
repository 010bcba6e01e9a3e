// Exports the iOS and Android bundles, and fails if their source maps list development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|tests|benchmarks)\/|node_modules\/(sql\.js|idb-keyval|canvaskit-wasm|react-native-web)\//;

function listBundleSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), ''));
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', '--source-maps', ...platformOptions], { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /src/App.tsx; its path format changed.`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, no development code`);
}
