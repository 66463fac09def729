import getPort from 'get-port';
import type { Browser } from 'playwright-core';
import { build } from 'rolldown';
import { createTemporaryDatabase } from '../databases';
import {
  DEV_SERVER_BUNDLE_OPTIONS,
  startDevServer,
  startMetro,
  stopProcess,
  waitUntilReachable,
} from '../processes';
import { launchChromium } from './chromium';

export interface Preview {
  browser: Browser;
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
}

/** Runs `runTask` against Chromium, the browser preview and a dev server with new demo data. */
export async function runWithPreview<Result>(
  runTask: (preview: Preview) => Promise<Result>,
): Promise<Result> {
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
    return await runTask({ browser, previewUrl, apiUrl, databaseUrl: database.url });
  } finally {
    await browser.close();
    await Promise.all([stopProcess(api), stopProcess(metro)]);
    await database.dropDatabase();
  }
}
