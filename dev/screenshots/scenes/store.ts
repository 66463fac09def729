import { commonMessages } from '../../../mobile/i18n/common';
import { readingMessages } from '../../../mobile/i18n/readings';
import { storeMessages } from '../../../mobile/i18n/store';
import type { Scene, Scenes } from '../scene';

/** Answers `GET /purchases` itself, so that the demo users stay unchanged for other scenes. */
function defineStateScene(name: string, badgeState: string, historyState: string): Scene {
  const items = Object.entries({
    supporter_badge: badgeState,
    station_year_history: historyState,
  }).map(([productId, state]) => ({
    id: crypto.randomUUID(),
    userId: crypto.randomUUID(),
    productId,
    state,
    updatedAt: new Date(),
  }));
  return {
    path: '/land',
    user: 'grower',
    runSteps: async ({ page, language, captureFullHeight, pressControl }) => {
      await page.route('**/purchases', async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items } }),
      );
      await pressControl(commonMessages[language].tabs.profile);
      if (badgeState === 'active') await captureFullHeight('store-profile-badge');
      await pressControl(storeMessages[language].storeHint);
      await captureFullHeight(name);
    },
  };
}

export default {
  store: {
    path: '/store',
    user: 'guest',
    runSteps: async ({ page, captureFullHeight }) => {
      await captureFullHeight('store');
      await page.context().setOffline(true);
      await captureFullHeight('store-offline');
    },
  },
  'store-active': defineStateScene('store-active', 'active', 'pending'),
  'store-failed': defineStateScene('store-failed', 'failed', 'refunded'),
  'store-year-offer': {
    path: '/stations',
    user: 'grower',
    runSteps: async ({ language, captureScreen, pressControl }) => {
      await pressControl('สถานีนาหลังบ้าน');
      await pressControl(readingMessages[language].ranges['1y']);
      await captureScreen('store-year-offer');
    },
  },
} satisfies Scenes;
