import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { build } from 'rolldown';
import { exitWithError } from '../../server/src/common/exit';
import { createTemporaryDatabase } from '../databases';
import {
  DEV_SERVER_BUNDLE_OPTIONS,
  startDevServer,
  startMetro,
  stopProcess,
  waitUntilReachable,
} from '../processes';
import { launchChromium } from './chromium';
import { runScene, type Variant } from './run-scene';
import type { Scene, Scenes } from './scene';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 390, height: 844 };

const VARIANTS: Record<string, Variant> = {
  'th-light-360': { language: 'th', colorScheme: 'light', viewport: SMALL_PHONE },
  'en-dark-360': { language: 'en', colorScheme: 'dark', viewport: SMALL_PHONE },
  'en-light-390': { language: 'en', colorScheme: 'light', viewport: LARGE_PHONE },
  'th-dark-390': { language: 'th', colorScheme: 'dark', viewport: LARGE_PHONE },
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

await build(DEV_SERVER_BUNDLE_OPTIONS);
const browser = await launchChromium();
const database = await createTemporaryDatabase();
const ports = { api: await getPort(), metro: await getPort() };
const apiUrl = `http://localhost:${ports.api}`;
const previewUrl = `http://localhost:${ports.metro}`;
const api = startDevServer({
  PORT: String(ports.api),
  DATABASE_URL: database.url,
  PUBLIC_URL: apiUrl,
});
const metro = startMetro('browser', ports, 'ignore');

try {
  await waitUntilReachable(api, `${apiUrl}/health`);
  await waitUntilReachable(metro, `${previewUrl}/status`);
  for (const [variantName, variant] of variants) {
    const outputDirectory = resolve(rootDirectory, variantName);
    const environment = { browser, previewUrl, databaseUrl: database.url, outputDirectory };
    for (const [sceneName, scene] of scenes) {
      await runScene(scene, variant, environment).catch((error: unknown) => {
        console.error(`Scene "${sceneName}" failed in ${variantName}:`, error);
        process.exitCode = 1;
      });
    }
    console.log(`Saved ${outputDirectory}`);
  }
} finally {
  await browser.close();
  await Promise.all([stopProcess(api), stopProcess(metro)]);
  await database.dropDatabase();
}
