import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const BUNDLE_DIRECTORIES = [
  'server/dist',
  'mobile/dist/_expo/static/js/android',
  'mobile/dist/_expo/static/js/ios',
];
const NON_PRODUCTION_PATH = /(^|\/)(dev|test|acceptance|bench)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listProjectSources(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources)
    .filter((source) => !source.includes('node_modules'));
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = listProjectSources(directory);
  if (sources.length === 0) throw new Error(`${directory} has no source map`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_PATH.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${directory} contains non-production code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${directory}: ${sources.length} project files, none from dev/ or tests`);
}
