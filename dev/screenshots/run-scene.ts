import { join } from 'node:path';
import type { Language } from '@dinfa/core';
import type { Browser, Page, ViewportSize } from 'playwright-core';
import { createPreviewStorage } from './preview-storage';
import type { Scene } from './scene';

const SETTLE_DELAY_MS = 600;
const STEP_TIMEOUT_MS = 30_000;
/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

/** Evaluates to the largest height that any scroll view hides. */
const HIDDEN_HEIGHT_SCRIPT = `Math.max(0, ...[...document.querySelectorAll('div')]
  .filter((element) => getComputedStyle(element).overflowY === 'auto')
  .map((element) => element.scrollHeight - element.clientHeight))`;

export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
}

interface SceneEnvironment {
  browser: Browser;
  previewUrl: string;
  databaseUrl: string;
  outputDirectory: string;
}

function pressControl(page: Page, name: string): Promise<void> {
  const roles = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;
  const controls = roles.map((role) => page.getByRole(role, { name }));
  return controls
    .reduce((all, control) => all.or(control))
    .last()
    .click();
}

export async function runScene(
  scene: Scene,
  variant: Variant,
  environment: SceneEnvironment,
): Promise<void> {
  const { language, colorScheme, viewport } = variant;
  const { browser, previewUrl, databaseUrl, outputDirectory } = environment;
  const localStorage = await createPreviewStorage(scene, language, databaseUrl);
  const page = await browser.newPage({
    viewport,
    colorScheme,
    locale: language,
    timezoneId: 'Asia/Bangkok',
    deviceScaleFactor: 2,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('dialog', (dialog) => void dialog.accept());
  page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
  page.on('pageerror', (error) => console.error(error));

  const captureScreen = async (name: string): Promise<void> => {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: join(outputDirectory, `${name}.png`) });
  };
  const captureFullHeight = async (name: string): Promise<void> => {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const hiddenHeight = await page.evaluate<number>(HIDDEN_HEIGHT_SCRIPT);
    await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
    await captureScreen(name);
    await page.setViewportSize(viewport);
  };

  try {
    await page.goto(previewUrl + scene.path, { timeout: LOAD_TIMEOUT_MS });
    await page.getByRole('button').first().waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await scene.runSteps({
      page,
      language,
      captureScreen,
      captureFullHeight,
      pressControl: (name) => pressControl(page, name),
    });
  } finally {
    await page.close();
  }
}
