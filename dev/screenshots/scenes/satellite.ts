import { satelliteMessages } from '../../../mobile/i18n/satellite';
import type { Scenes } from '../scene';

const FRAMES_URL = '**/satellite/frames*';

export default {
  satellite: {
    path: '/',
    user: 'grower',
    runSteps: async ({ page, language, captureScreen, captureFullHeight, pressControl }) => {
      const messages = satelliteMessages[language];
      await captureFullHeight('satellite-card');
      await pressControl(messages.satellite);
      await captureScreen('satellite');
      await page.getByRole('slider').click();
      await pressControl(messages.play);
      await captureScreen('satellite-playing');
    },
  },
  'satellite-failures': {
    path: '/satellite',
    user: 'guest',
    runSteps: async ({ page, language, captureScreen }) => {
      const messages = satelliteMessages[language];
      await page.route(FRAMES_URL, (route) => route.abort());
      await page.reload();
      await page.getByRole('heading', { name: messages.unavailable }).waitFor();
      await captureScreen('satellite-unavailable');
      await page.route(FRAMES_URL, (route) => route.fulfill({ json: { frames: [] } }));
      await page.reload();
      await page.getByRole('heading', { name: messages.notCovered }).waitFor();
      await captureScreen('satellite-not-covered');
    },
  },
} satisfies Scenes;
