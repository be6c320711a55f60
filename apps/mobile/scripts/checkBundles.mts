// Fails when a bundle written by `expo export --source-maps` contains development or test code.
import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN =
  /^\/?((apps|packages)\/[^/]+\/(dev|test)|test|bench)\/|node_modules\/(sql\.js|react-native-web)\//;

function listBundleSources(platform: string): string[] {
  const sourceMapPaths = globSync(`dist/_expo/static/js/${platform}/*.map`);
  return sourceMapPaths.flatMap((path) => JSON.parse(readFileSync(path, 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes('/apps/mobile/src/main.tsx')) {
    throw new Error(`the ${platform} source map does not list the production entry point`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
