import { join } from 'node:path';
import type { Preview } from './preview';
import { createPreviewPage, openScreen, pressControl, type Variant } from './preview-page';
import type { Scene } from './scene';

const SETTLE_DELAY_MS = 600;

/** Scrolls each visible scroll view to its end, and evaluates to the largest hidden height. */
const HIDDEN_HEIGHT_SCRIPT = `Math.max(0, ...[...document.querySelectorAll('div')]
  .filter((element) => getComputedStyle(element).overflowY === 'auto')
  .filter((element) => !element.closest('[aria-hidden=true]'))
  .map((element) => (element.scrollTop = element.scrollHeight - element.clientHeight)))`;

interface SceneOptions {
  preview: Preview;
  variant: Variant;
  outputDirectory: string;
}

export async function runScene(
  scene: Scene,
  { preview, variant, outputDirectory }: SceneOptions,
): Promise<void> {
  const { language, viewport } = variant;
  const page = await createPreviewPage(preview, scene, variant);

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
    await openScreen(page, scene.path);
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
