import { MINUTE_MS } from '@dinfa/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { GoogleMap } from '../../adapters/map/GoogleMap';
import { ApiError } from '../../api/errors';
import { listMountedTemplates, listVisibleTemplates } from '../fakes/FakeNativeMaps';
import { advanceTime, launchApp, pressControl, setOnline } from '../support/app';
import { createSignedInPhone } from '../support/phone';

jest.mock('react-native-maps', () => jest.requireActual('../fakes/FakeNativeMaps'));

const FRAME_DURATION_MS = 700;
let phone;
let templates: string[];

beforeEach(() => {
  phone = { ...createSignedInPhone(), MapView: GoogleMap };
  phone.backend.plots.addPlot(phone.userId);
  templates = phone.backend.satellite.listFrames().map((frame) => frame.tileUrlTemplate);
});

/** Touches the slider at the first frame index and drags it through the others. */
function dragSlider(...frameIndexes: number[]) {
  // Without its 22 dp thumb, this slider has 10 dp per frame.
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 202 } } });
  frameIndexes.forEach((frameIndex, stepIndex) => {
    const locationX = 11 + 10 * frameIndex;
    fireEvent(
      screen.getByRole('adjustable'),
      stepIndex === 0 ? 'responderGrant' : 'responderMove',
      {
        nativeEvent: { locationX, pageX: 70 + locationX },
      },
    );
  });
}

it('does not present a frame whose tiles fail as clear sky', async () => {
  phone.backend.failures.checkTile = new ApiError(503, 'service_unavailable', '');

  await launchApp(phone, '/satellite');

  expect(await screen.findByText(/^Clouds did not load/)).toBeOnTheScreen();
});

describe('with frames', () => {
  beforeEach(() => launchApp(phone, '/satellite'));

  it('opens paused and loads only the newest frame', async () => {
    await advanceTime(5 * FRAME_DURATION_MS);

    expect(listMountedTemplates()).toEqual([templates[18]]);
  });

  it("shows the frame's age and its time in the location's zone", () => {
    expect(screen.getByLabelText('09:20 1 h ago')).toBeOnTheScreen();
  });

  it("overlays the user's plots", () => {
    expect(screen.getByLabelText('North field')).toBeOnTheScreen();
  });

  it("shows frame 1's tiles and time when the slider moves from frame 0 to frame 1", () => {
    dragSlider(0, 1);

    expect(listVisibleTemplates()).toEqual([templates[1]]);
    expect(screen.getByLabelText('06:30 3 h ago')).toBeOnTheScreen();
  });

  it('stays on the oldest frame when a drag passes the start', () => {
    dragSlider(3, -5);

    expect(listVisibleTemplates()).toEqual([templates[0]]);
  });

  it('steps with a screen reader', () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '09:10' });
  });

  it.each([
    ['follows the newest frame', 18, '09:30'],
    ['keeps an older frame', 5, '07:10'],
  ])('%s across a refresh', async (_, frameIndex, expectedTime) => {
    dragSlider(frameIndex);

    await advanceTime(11 * MINUTE_MS);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expectedTime });
  });

  it('loads only the visible frame after the map moves', () => {
    dragSlider(0, 1, 2);

    fireEvent(screen.getByLabelText('Map of clouds'), 'regionChangeComplete', {});

    expect(listMountedTemplates()).toEqual([templates[2]]);
  });

  it('replaces the map with a message when the phone goes offline', async () => {
    await setOnline(phone, false);

    expect(screen.getByText('Imagery unavailable')).toBeOnTheScreen();
  });

  describe('playback', () => {
    beforeEach(() => pressControl('Play'));

    it('advances from the oldest frame', async () => {
      await advanceTime(FRAME_DURATION_MS);

      expect(listVisibleTemplates()).toEqual([templates[1]]);
    });

    it('preloads three frames on Android and none on iOS', () => {
      expect(listMountedTemplates()).toEqual(
        Platform.select({
          android: [...templates.slice(0, 4), templates[18]],
          ios: [templates[0]],
        }),
      );
    });

    it('gives haptic feedback on play and on pause', async () => {
      await pressControl('Pause');

      expect(phone.playHapticTap).toHaveBeenCalledTimes(2);
    });

    it.each([
      ['another screen opens', () => router.push('/plots'), () => router.back()],
      [
        'the app leaves the foreground',
        () => focusManager.setFocused(false),
        () => focusManager.setFocused(true),
      ],
    ])('stops when %s', async (_, leaveScreen, returnToScreen) => {
      await act(async () => leaveScreen());
      await act(async () => returnToScreen());
      await advanceTime(FRAME_DURATION_MS);

      expect(listVisibleTemplates()).toEqual([templates[0]]);
    });
  });
});

it('retries after "Imagery unavailable"', async () => {
  phone.backend.failures.listSatelliteFrames = new ApiError(
    503,
    'service_unavailable',
    'No frames',
  );
  await launchApp(phone, '/satellite');
  expect(screen.getByText('Imagery unavailable')).toBeOnTheScreen();

  phone.backend.failures.listSatelliteFrames = undefined;
  await pressControl('Try again');

  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});

it('says when no satellite covers the location', async () => {
  phone.backend.satellite.isCovered = false;

  await launchApp(phone, '/satellite');

  expect(screen.getByText('No satellite covers this location')).toBeOnTheScreen();
});

it("opens from the forecast's card, which names the newest frame", async () => {
  await launchApp(phone);

  await pressControl(/09:20 · 1 h ago/);

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it.each([
  [200, 0],
  [1300, 1],
])('after a scroll of %i dp, the forecast has %i satellite maps', async (offsetY, mapCount) => {
  await launchApp(phone);

  fireEvent.scroll(screen.getByText('Satellite'), {
    nativeEvent: {
      contentOffset: { y: offsetY },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 640 },
    },
  });

  expect(screen.UNSAFE_queryAllByType(GoogleMap)).toHaveLength(mapCount);
});
