import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl, setOnline, typeText } from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

const RAIN_SWITCH = 'Rain alert for Current location';
const RAIN_THRESHOLD = 'Rain at least (mm/h)';

let phone;
let alerts;

beforeEach(() => {
  phone = createSignedInPhone();
  alerts = phone.backend.alerts;
  phone.backend.forecast.hourOverrides = { 5: { rainMm: 4 } };
});

async function enableRule(switchLabel = RAIN_SWITCH) {
  await launchApp(phone, '/alerts');
  await pressControl(switchLabel);
  await advanceTime();
}

describe('rules', () => {
  it('asks a guest to sign in', async () => {
    await launchApp(createPhone(), '/alerts');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('creates a rule with the default threshold', async () => {
    await enableRule('Temperature change alert for Current location');

    expect([...alerts.rules.values()]).toMatchObject([
      { type: 'tempChange', enabled: true, threshold: 5, windowH: 3 },
    ]);
  });

  it('shows an offline change as pending', async () => {
    await launchApp(phone, '/alerts');
    await setOnline(phone, false);

    await pressControl(RAIN_SWITCH);

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: RAIN_SWITCH })).toBeChecked();
  });
});

describe('threshold editor', () => {
  beforeEach(async () => {
    await launchApp(phone, '/alerts');
    await pressControl(/From 10 mm\/h/);
  });

  it('shows that the forecast stays below the threshold', async () => {
    expect(await screen.findByText(/^Nothing in the next 48 hours/)).toBeOnTheScreen();
  });

  it('shows the hour that a lower preset would trigger on', async () => {
    await pressControl('2');

    expect(
      await screen.findByText('Rain 4 mm/h · Expected on Thu 7 Jan at 15:00.'),
    ).toBeOnTheScreen();
  });

  it('saves a threshold typed in Thai digits', async () => {
    await typeText(RAIN_THRESHOLD, '๒.๕');

    await pressControl('Save and turn on');
    await advanceTime();

    expect([...alerts.rules.values()]).toMatchObject([{ enabled: true, threshold: 2.5 }]);
  });

  it('names the allowed range', async () => {
    await typeText(RAIN_THRESHOLD, '0');

    expect(screen.getByText('Enter a number from 0.1 to 200.')).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it('registers the push token after the first rule is enabled', async () => {
    await enableRule();

    expect(alerts.pushToken).toEqual({ token: 'phone-token', platform: 'android' });
  });

  it('says so when notifications are refused', async () => {
    phone.notifications.promptAnswer = 'blocked';

    await enableRule();

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('says so when the server has no push gateway', async () => {
    alerts.delivery.isPushAvailable = false;

    await launchApp(phone, '/alerts');

    expect(screen.getByText(/^This server sends no notifications/)).toBeOnTheScreen();
  });

  it('sends the position rounded to 0.01° for a current-location rule', async () => {
    await enableRule();

    expect(alerts.delivery.location).toMatchObject({ lat: 16.43, lon: 102.82 });
  });

  it('sends no position for a plot rule', async () => {
    phone.backend.plots.addPlot(phone.userId);

    await enableRule('Rain alert for North field');

    expect(alerts.delivery.location).toBeNull();
  });

  it('opens the refreshed history when a notification is tapped', async () => {
    await launchApp(phone);
    alerts.addEvent();

    await act(async () => phone.notifications.tapNotification());

    expect(await screen.findByText('Rain 15 mm/h')).toBeOnTheScreen();
  });
});

describe('on the forecast', () => {
  it('counts the repeats of one forecast day as one unread alert', async () => {
    alerts.addEvent();
    alerts.addEvent();

    await launchApp(phone);

    expect(screen.getByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
  });

  it('clears the unread count when the alert is opened', async () => {
    alerts.addEvent();
    await launchApp(phone);

    await pressControl('Alerts, 1 unread');
    await pressControl(/Rain 15 mm\/h/);
    await advanceTime();

    expect(screen.getByLabelText('Alerts')).toBeOnTheScreen();
    expect(alerts.events[0].read).toBe(true);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with a matching rule whose enabled is %s shows %i banners', async (enabled, bannerCount) => {
    alerts.addRule({ threshold: 2, enabled });

    await launchApp(phone);

    expect(screen.queryAllByText('Rain 4 mm/h')).toHaveLength(bannerCount);
  });
});
