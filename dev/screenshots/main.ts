import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exitWithError } from '../../server/src/common/exit';
import { runWithPreview } from './preview';
import type { Variant } from './preview-page';
import { runScene } from './run-scene';
import type { Scene, Scenes } from './scene';

const PARALLEL_SCENE_COUNT = 3;
const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 390, height: 844 };

const VARIANTS: Record<string, Variant> = {
  'th-light-360': { language: 'th', colorScheme: 'light', viewport: SMALL_PHONE },
  'en-dark-360': { language: 'en', colorScheme: 'dark', viewport: SMALL_PHONE },
  'en-light-390': { language: 'en', colorScheme: 'light', viewport: LARGE_PHONE },
  'th-dark-390': { language: 'th', colorScheme: 'dark', viewport: LARGE_PHONE },
  'th-large-text': {
    language: 'th',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    hasLargeText: true,
  },
  'en-large-text': {
    language: 'en',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    hasLargeText: true,
  },
};

async function loadScenes(): Promise<[name: string, scene: Scene][]> {
  const fileNames = await readdir(join(import.meta.dirname, 'scenes'));
  const modules: { default: Scenes }[] = await Promise.all(
    fileNames.map((fileName) => import(`./scenes/${fileName}`)),
  );
  return modules.flatMap((module) => Object.entries(module.default));
}

const { values: patterns, positionals } = parseArgs({
  allowPositionals: true,
  options: { scene: { type: 'string', default: '' }, variant: { type: 'string', default: '' } },
});
const [rootDirectory] = positionals;
if (!rootDirectory)
  exitWithError('Usage: npm run screenshots -- <directory> [--scene REGEX] [--variant REGEX]');

const scenes = (await loadScenes()).filter(([name]) => name.match(patterns.scene));
const variants = Object.entries(VARIANTS).filter(([name]) => name.match(patterns.variant));

await runWithPreview(async (preview) => {
  for (const [variantName, variant] of variants) {
    const outputDirectory = resolve(rootDirectory, variantName);
    // The workers share one iterator, so each scene runs once.
    const sceneIterator = scenes.values();
    const runWorker = async (): Promise<void> => {
      for (const [sceneName, scene] of sceneIterator) {
        await runScene(scene, { preview, variant, outputDirectory }).catch((error: unknown) => {
          console.error(`Scene "${sceneName}" failed in ${variantName}:`, error);
          process.exitCode = 1;
        });
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_SCENE_COUNT }, runWorker));
    console.log(`Saved ${outputDirectory}`);
  }
});
