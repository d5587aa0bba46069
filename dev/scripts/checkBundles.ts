/** Fails if a phone bundle in the given `expo export` directory contains a file from dev/. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const [, , exportDirectory = 'dist'] = process.argv;

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
  // Confirms that paths are relative to the project root, as the next check assumes.
  if (!sources.includes('/App.tsx'))
    throw new Error(`The ${platform} source map does not list /App.tsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
