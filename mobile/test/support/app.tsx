import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { ServicesProvider } from '../../state/ServicesProvider';
import type { Device } from './phone';

const SETTLE_STEP_COUNT = 5;
const SCROLL_DURATION_MS = 200;

/** Advances the fake timers, and lets the app finish the work that they start. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the real routes on `phone`. A second call starts from what the first one stored. */
export function renderApp(phone: Device, initialUrl = '/') {
  renderRouter('./mobile/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider dependencies={phone}>{children}</ServicesProvider>,
  });
}

export async function launchApp(phone: Device, initialUrl?: string) {
  renderApp(phone, initialUrl);
  await advanceTime();
}

export async function killApp() {
  await screen.unmountAsync();
}

export async function restartApp(phone: Device, initialUrl?: string) {
  await killApp();
  await launchApp(phone, initialUrl);
}

export async function setOnline(phone: Device, isOnline: boolean) {
  await act(async () => phone.network.setOnline(isOnline));
}

/** Presses the button, tab or option with the accessible name `name`. */
export async function pressControl(name: string | RegExp) {
  const control = await screen.findByRole(/^(button|tab|radio|link|checkbox|switch)$/, {
    name,
    disabled: false,
  });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function spendTimeInBackground(durationMs: number) {
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => focusManager.setFocused(true));
  await advanceTime();
}

/** Scrolls the list of the top screen to `offsetY`. In tests, every item is 100 dp high. */
export async function scrollList(offsetY: number) {
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView).at(-1), {
    nativeEvent: { contentOffset: { x: 0, y: offsetY } },
  });
  await advanceTime(SCROLL_DURATION_MS);
}
