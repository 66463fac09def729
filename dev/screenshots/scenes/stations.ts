import { DAY_MS } from '@dinfa/core';
import { commonMessages } from '../../../mobile/i18n/common';
import { deviceMessages } from '../../../mobile/i18n/devices';
import { readingMessages } from '../../../mobile/i18n/readings';
import { stationMessages } from '../../../mobile/i18n/stations';
import type { Scene, Scenes } from '../scene';

const STATION_NAME = 'สถานีนาหลังบ้าน';

/** Shows the demo station with `overrides`, for a state that the simulator never reaches. */
function defineStateScene(name: string, overrides: object): Scene {
  return {
    path: '/stations',
    user: 'grower',
    runSteps: async ({ page, captureScreen, pressControl }) => {
      await page.route(/\/stations\/[\w-]{36}$/, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
      });
      await pressControl(STATION_NAME);
      await captureScreen(name);
    },
  };
}

export default {
  'stations-guest': {
    path: '/stations',
    user: 'guest',
    runSteps: ({ captureScreen }) => captureScreen('stations-guest'),
  },
  'station-link': {
    path: '/stations',
    user: 'newMember',
    runSteps: async ({ page, language, captureScreen, pressControl }) => {
      const messages = stationMessages[language];
      await captureScreen('stations-empty');
      await pressControl(messages.link);
      await captureScreen('station-link');
      await pressControl(messages.link);
      await captureScreen('station-link-errors');
      await pressControl(messages.scan);
      await page.getByLabel('QR text').fill('https://example.com');
      await page.keyboard.press('Enter');
      await captureScreen('station-link-scanner');
    },
  },
  'station-detail': {
    path: '/stations',
    user: 'grower',
    runSteps: async ({ page, language, captureScreen, captureFullHeight, pressControl }) => {
      const { variables, ranges } = readingMessages[language];
      await captureScreen('stations');
      await pressControl(STATION_NAME);
      await captureFullHeight('station-detail');
      await pressControl(ranges['30d']);
      await pressControl(variables.rainMm);
      await page.getByRole('slider').last().click();
      await captureFullHeight('station-detail-30-days');
      await pressControl(ranges['7d']);
      await pressControl(variables.windDirDeg);
      await page.getByRole('slider').first().click();
      await captureScreen('station-wind-direction');
      await pressControl(stationMessages[language].settings);
      await captureScreen('station-settings');
    },
  },
  'station-waiting': defineStateScene('station-waiting', {
    lastSeenAt: null,
    latestReading: null,
    batteryPct: null,
    solarW: null,
    lat: null,
    devices: [],
  }),
  'station-offline': defineStateScene('station-offline', {
    status: 'offline',
    lastSeenAt: new Date(Date.now() - 3 * DAY_MS),
    batteryPct: 4,
  }),
  'station-devices': {
    path: '/stations',
    user: 'grower',
    runSteps: async ({ page, language, captureScreen, captureFullHeight, pressControl }) => {
      const messages = deviceMessages[language];
      const { back } = commonMessages[language];
      await pressControl(STATION_NAME);
      await pressControl(messages.devices);
      await pressControl(messages.slot(1));
      await captureFullHeight('device-sensor');
      await pressControl(back);
      await pressControl(messages.slot(2));
      await pressControl(messages.turnOn);
      await captureFullHeight('device-pump-pending');
      await page.getByText(messages.onUntil('')).filter({ visible: true }).waitFor();
      await captureScreen('device-pump-on');
      await pressControl(back);
      await captureScreen('devices');
      await pressControl(messages.addDevice);
      await captureFullHeight('device-new');
    },
  },
} satisfies Scenes;
