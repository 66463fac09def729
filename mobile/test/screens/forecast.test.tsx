import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dinfa/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { KHON_KAEN } from '../../../core/test/builders';
import { ApiError } from '../../api/errors';
import { tapMap } from '../fakes/FakeMap';
import { advanceTime, killApp, launchApp, pressControl, setOnline } from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

async function cacheForecast(phone, ageMs: number) {
  await launchApp(phone);
  await killApp();
  jest.setSystemTime(Date.now() + ageMs);
}

describe('content', () => {
  it("uses the location's date in Thai while the phone is in UTC", async () => {
    await launchApp(createPhone({ language: 'th', time: '2027-01-07T18:30:00Z' }));

    expect(screen.getByText('อัปเดตเมื่อ 8 ม.ค. 2570 01:30')).toBeOnTheScreen();
  });

  it('shows a missing value as a dash', async () => {
    const phone = createPhone();
    phone.backend.forecast.hourOverrides = { 0: { rainMm: null } };

    await launchApp(phone);

    expect(screen.getByLabelText(/^Now 10:00, .*Rain — mm/)).toBeOnTheScreen();
  });

  it('moves the chart to a tapped day', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await launchApp(createPhone());
    const { getItemLayout, data } = screen.UNSAFE_getByType(FlatList).props;

    await pressControl(/^Sat 9 Jan/);

    const saturdayIndex = data.findIndex((day) => day.date === '2027-01-09');
    expect(scrollToOffset.mock.lastCall[0].offset).toBe(getItemLayout(data, saturdayIndex).offset);
  });

  it('shows the values of a tapped hour in the chart', async () => {
    const phone = createPhone();
    phone.backend.forecast.hourOverrides = { 14: { rainMm: 6, rainProb: 80 } };
    await launchApp(phone);

    fireEvent(screen.getByRole('img', { name: /Fri 8 Jan/ }), 'responderRelease', {
      nativeEvent: { locationX: 1 },
    });

    expect(screen.getByText('Rain 6.0 mm · Chance of rain 80%')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  it.each([
    [29, 1],
    [31, 2],
  ])('on opening after %i minutes has made %i requests', async (ageMinutes, requestCount) => {
    const phone = createPhone();
    await cacheForecast(phone, ageMinutes * MINUTE_MS);

    await launchApp(phone);

    expect(phone.backend.countCalls('getForecast')).toBe(requestCount);
  });

  it('asks the server on a pull, however new the cache is', async () => {
    const phone = createPhone();
    await launchApp(phone);
    phone.backend.forecast.hourOverrides = { 0: { tempC: 33 } };

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByLabelText('Now 33°')).toBeOnTheScreen();
  });

  it('gives the age of an old forecast that the server falls back to', async () => {
    const phone = createPhone();
    phone.backend.forecast.overrides = { fetchedAt: '2027-01-06T22:20:00Z' };

    await launchApp(phone);

    expect(screen.getByText('Could not refresh. Updated 5 h ago.')).toBeOnTheScreen();
  });

  it('recovers from a server failure on retry', async () => {
    const phone = createPhone();
    phone.backend.failures.getForecast = new ApiError(503, 'service_unavailable', '');
    await launchApp(phone);
    phone.backend.failures.getForecast = undefined;

    await pressControl('Try again');

    expect(await screen.findByLabelText('Now 28°')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows row 30 of a cache that is 30 hours old, with its age', async () => {
    const phone = createPhone();
    phone.backend.forecast.hourOverrides = { 30: { tempC: 19 } };
    await cacheForecast(phone, 30 * HOUR_MS);
    await setOnline(phone, false);

    await launchApp(phone);

    expect(screen.getByText('Offline. Updated 30 h ago.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now 19°')).toBeOnTheScreen();
  });

  it('shows the cache at once while the request and the position both stay pending', async () => {
    const phone = createPhone();
    await cacheForecast(phone, HOUR_MS);
    const getForecast = jest.fn(() => new Promise(() => {}));
    phone.backend.forecast.createApi = () => ({ getForecast });
    phone.geolocation.position = new Promise(() => {});

    await launchApp(phone);

    expect(getForecast).toHaveBeenCalled();
    expect(screen.getByLabelText('Now 28°')).toBeOnTheScreen();
  });

  it('says that there is no forecast without a cache', async () => {
    const phone = createPhone();
    await setOnline(phone, false);

    await launchApp(phone);

    expect(screen.getByText('No forecast offline')).toBeOnTheScreen();
  });

  it('loads the forecast on reconnect', async () => {
    const phone = createPhone();
    await setOnline(phone, false);
    await launchApp(phone);

    await setOnline(phone, true);

    expect(await screen.findByLabelText('Now 28°')).toBeOnTheScreen();
  });

  it('keeps the cached forecast after a walk to another field', async () => {
    const phone = createPhone();
    await cacheForecast(phone, HOUR_MS);
    await setOnline(phone, false);
    phone.geolocation.position = { ...KHON_KAEN, lat: KHON_KAEN.lat + 0.02, accuracyM: 5 };

    await launchApp(phone);

    expect(screen.getByText('This saved forecast is for a place 2.2 km away.')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('offers the map within 10 s when the position never arrives', async () => {
    const phone = createPhone();
    phone.geolocation.position = new Promise(() => {});
    await launchApp(phone);

    await advanceTime(9.9 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Pick a point on the map' })).toBeOnTheScreen();
  });

  it('loads the forecast for a point that is picked on the map', async () => {
    const phone = createPhone();
    phone.geolocation.permission = 'denied';
    await launchApp(phone);

    await pressControl('Pick a point on the map');
    await tapMap({ lat: 18.79, lon: 98.98 });
    await pressControl('Show the forecast here');

    await screen.findByLabelText('Now 28°');
    expect(phone.backend.forecast.requestedPoints).toEqual([{ lat: 18.79, lon: 98.98 }]);
  });

  it('falls back to the last saved plot when location is denied', async () => {
    const phone = createSignedInPhone();
    phone.geolocation.permission = 'denied';
    phone.backend.plots.addPlot(phone.userId, { name: 'Older field' });
    phone.backend.plots.addPlot(phone.userId, { name: 'Newer field' });

    await launchApp(phone);

    expect(screen.getByText('Newer field')).toBeOnTheScreen();
  });

  it('opens the prefetched forecast of a selected plot offline', async () => {
    const phone = createSignedInPhone();
    phone.backend.plots.addPlot(phone.userId);
    await cacheForecast(phone, HOUR_MS);
    await setOnline(phone, false);
    await launchApp(phone);

    await pressControl(/Change place/);
    await pressControl('North field');

    expect(await screen.findByLabelText('North field. Change place')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now 28°')).toBeOnTheScreen();
  });
});
