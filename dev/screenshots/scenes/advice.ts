import { adviceMessages } from '../../../mobile/i18n/advice';
import { forecastMessages } from '../../../mobile/i18n/forecast';
import type { Scenes } from '../scene';

export default {
  advice: {
    path: '/plots',
    user: 'grower',
    runSteps: async ({ page, language, captureScreen, captureFullHeight, pressControl }) => {
      const messages = adviceMessages[language];
      await page
        .getByRole('button', { name: forecastMessages[language].rainToday })
        .first()
        .click();
      await captureFullHeight('forecast-plot');
      await pressControl(messages.details);
      await captureScreen('advice-spraying');
      await pressControl(messages.drying);
      await captureScreen('advice-drying');
    },
  },
} satisfies Scenes;
