import { HOUR_MS, MAX_PLOT_COUNT, MINUTE_MS, SECOND_MS } from '@dinfa/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressControl,
  restartApp,
  scrollList,
  spendTimeInBackground,
} from '../support/app';
import { createSignedInPhone, type Phone } from '../support/phone';

let phone: Phone & { userId: string };

beforeEach(() => {
  phone = createSignedInPhone();
});

async function countNewCalls(methodName: string, runAction: () => Promise<unknown>) {
  const earlierCallCount = phone.backend.countCalls(methodName);
  await runAction();
  return phone.backend.countCalls(methodName) - earlierCallCount;
}

describe('with 30 plots', () => {
  beforeEach(() => {
    phone.backend.plots.addPlots(phone.userId, 30);
    return launchApp(phone);
  });

  it.each(['getPlotForecast', 'listPlots', 'listRules'])(
    'does not repeat %s after 40 minutes in the background',
    async (methodName) => {
      expect(await countNewCalls(methodName, () => spendTimeInBackground(40 * MINUTE_MS))).toBe(0);
    },
  );

  it('renews 20 offline forecasts after 4 hours in the background', async () => {
    expect(await countNewCalls('getPlotForecast', () => spendTimeInBackground(4 * HOUR_MS))).toBe(
      20,
    );
  });
});

it('fetches forecasts only where a scroll through 500 plots stops', async () => {
  phone.backend.plots.addPlots(phone.userId, MAX_PLOT_COUNT);
  await launchApp(phone, '/plots');

  const callCount = await countNewCalls('getPlotForecast', async () => {
    for (let offsetY = 4000; offsetY <= 48_000; offsetY += 4000) await scrollList(offsetY);
    await advanceTime(SECOND_MS);
  });

  expect(callCount).toBe(screen.getAllByText(/^Plot \d+$/).length);
});

describe('with three pages of the feed loaded', () => {
  beforeEach(async () => {
    for (let index = 0; index < 80; index++) phone.backend.community.addPost(phone.userId);
    await launchApp(phone, '/community');
    await pressControl('Load more');
    await advanceTime();
    await pressControl('Load more');
    await advanceTime();
  });

  it('requests one page after a restart', async () => {
    expect(await countNewCalls('listPosts', () => restartApp(phone, '/community'))).toBe(1);
  });

  it('requests one page after an hour in the background', async () => {
    expect(await countNewCalls('listPosts', () => spendTimeInBackground(HOUR_MS))).toBe(1);
  });

  it('requests nothing after a short time in the background', async () => {
    expect(await countNewCalls('listPosts', () => spendTimeInBackground(2 * MINUTE_MS))).toBe(0);
  });
});
