import type { Language } from '@dinfa/core';
import type { Page, ViewportSize } from 'playwright-core';
import type { Preview } from './preview';
import { createPreviewStorage } from './preview-storage';
import type { PhoneState } from './scene';

const STEP_TIMEOUT_MS = 30_000;
/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

/** Imitates a large system text size. Single-line text stops at `COMPACT_MAX_FONT_SCALE`. */
const LARGE_TEXT_SCRIPT = `new MutationObserver(() => {
  for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
    const { fontSize, lineHeight, whiteSpace } = getComputedStyle(element);
    const scale = whiteSpace === 'nowrap' ? 1.15 : 1.3;
    element.dataset.scaled = '';
    element.style.fontSize = parseFloat(fontSize) * scale + 'px';
    if (lineHeight !== 'normal') element.style.lineHeight = parseFloat(lineHeight) * scale + 'px';
  }
}).observe(document, { childList: true, subtree: true })`;

export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  hasLargeText?: boolean;
}

/** Creates a blank page with the storage and the settings of a phone. */
export async function createPreviewPage(
  { browser, previewUrl, databaseUrl }: Preview,
  phoneState: PhoneState,
  { language, colorScheme, viewport, hasLargeText }: Variant,
): Promise<Page> {
  const localStorage = await createPreviewStorage(phoneState, language, databaseUrl);
  const page = await browser.newPage({
    baseURL: previewUrl,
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
  if (hasLargeText) await page.addInitScript(LARGE_TEXT_SCRIPT);
  return page;
}

/** Starts the app at `path`, and waits until the screen has loaded. */
export async function openScreen(page: Page, path: string): Promise<void> {
  await page.goto(path, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole('button').first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

export function pressControl(page: Page, name: string): Promise<void> {
  const roles = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;
  const controls = roles.map((role) => page.getByRole(role, { name }));
  return controls
    .reduce((all, control) => all.or(control))
    .last()
    .click();
}
