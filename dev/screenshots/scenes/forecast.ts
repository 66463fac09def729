import { forecastMessages } from '../../../mobile/i18n/forecast';
import { locationMessages } from '../../../mobile/i18n/location';
import type { Scenes } from '../scene';

export default {
  forecast: {
    path: '/',
    user: 'grower',
    runSteps: async ({ page, language, captureScreen, captureFullHeight, pressControl }) => {
      await captureScreen('forecast');
      await page
        .getByRole('radio', { name: forecastMessages[language].conditions.thunderstorm })
        .last()
        .click();
      await page.getByText(forecastMessages[language].chartHint).scrollIntoViewIfNeeded();
      await page.mouse.click(230, 200);
      await captureFullHeight('forecast-full');
      await pressControl(locationMessages[language].changeLocation(''));
      await captureScreen('forecast-location-sheet');
    },
  },
  'forecast-offline': {
    path: '/',
    user: 'guest',
    runSteps: async ({ page, captureScreen }) => {
      await page.context().setOffline(true);
      await captureScreen('forecast-offline');
    },
  },
  'forecast-without-location': {
    path: '/',
    user: 'guest',
    isLocationDenied: true,
    runSteps: async ({ page, language, captureScreen, pressControl }) => {
      const messages = locationMessages[language];
      await captureScreen('forecast-without-location');
      await pressControl(messages.pickOnMap);
      await page.mouse.click(180, 260);
      await captureScreen('forecast-pick-location');
      await page.context().setOffline(true);
      await pressControl(messages.showForecastHere);
      await captureScreen('forecast-offline-without-cache');
    },
  },
} satisfies Scenes;
