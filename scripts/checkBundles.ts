// Fails if an exported phone bundle holds a file from dev/, test/ or server/. Run it after `expo export --source-maps`.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const NON_PRODUCTION_PATTERN = /^\/?(dev|test|server|core\/__tests__)\//;

const { fileMetadata } = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  if (!sources.includes('/AppRoot.tsx'))
    throw new Error(`${bundlePath}.map does not list sources relative to the project root`);

  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, ${sources.length} production sources`);
}
