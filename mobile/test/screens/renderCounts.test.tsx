import { MAX_PLOT_COUNT, MAX_POLYGON_POINT_COUNT, MINUTE_MS } from '@dinfa/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { KHON_KAEN } from '../../../core/test/builders';
import { GoogleMap } from '../../adapters/map/GoogleMap';
import { createDraftKey } from '../../state/drafts/DraftStore';
import { advanceTime, launchApp, pressControl, scrollList } from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';
import { countRenders } from '../support/renders';

jest.mock('react-native-maps', () => jest.requireActual('../fakes/FakeNativeMaps'));

function launchSurvey(pointCount: number) {
  const phone = { ...createPhone(), MapView: GoogleMap };
  const points = Array.from({ length: pointCount }, (_, index) => ({
    lat: KHON_KAEN.lat + 0.01 * Math.sin((2 * Math.PI * index) / pointCount),
    lon: KHON_KAEN.lon + 0.01 * Math.cos((2 * Math.PI * index) / pointCount),
  }));
  phone.storage.values.set(createDraftKey(null, 'survey'), JSON.stringify({ points }));
  return launchApp(phone, '/land/survey');
}

describe('re-rendering', () => {
  it('updates only two day columns when the chart scrolls to the next day', async () => {
    await launchApp(createPhone());
    await advanceTime(1000);
    const { onScroll, getItemLayout, data } = screen.UNSAFE_getByType(FlatList).props;
    const contentOffset = { x: getItemLayout(data, 1).offset };

    const renderCounts = await countRenders(() =>
      act(async () => onScroll({ nativeEvent: { contentOffset } })),
    );

    expect(renderCounts.DayColumn).toBe(2);
    expect(renderCounts.DayChart).toBeUndefined();
    expect(renderCounts.HourCell).toBeUndefined();
  });

  it('does not redraw the week when a minute passes', async () => {
    await launchApp(createPhone());
    await advanceTime(1000);

    const renderCounts = await countRenders(() => advanceTime(MINUTE_MS));

    expect(renderCounts.CacheNotice).toBe(1);
    expect(renderCounts.DayColumn).toBeUndefined();
    expect(renderCounts.DayChart).toBeUndefined();
  });

  it('updates only the outline and the area while a vertex is dragged', async () => {
    await launchSurvey(20);
    const coordinate = { latitude: KHON_KAEN.lat, longitude: KHON_KAEN.lon + 0.02 };

    const renderCounts = await countRenders(() =>
      fireEvent(screen.getByLabelText('Corner 1'), 'drag', { nativeEvent: { coordinate } }),
    );

    expect(renderCounts).toMatchObject({ GoogleShape: 1, AreaSummary: 1 });
    expect(renderCounts.GoogleMarker).toBeUndefined();
    expect(renderCounts.PointSummary).toBeUndefined();
  });

  it('updates only the tiles and the timeline while frames play', async () => {
    const phone = { ...createSignedInPhone(), MapView: GoogleMap };
    phone.backend.plots.addPlot(phone.userId);
    await launchApp(phone, '/satellite');
    await pressControl('Play');

    const renderCounts = await countRenders(() => advanceTime(1000));

    expect(renderCounts).toMatchObject({ GoogleTileLayer: 1, Timeline: 1 });
    expect(renderCounts.GoogleShape).toBeUndefined();
    expect(renderCounts.GoogleMarker).toBeUndefined();
    expect(renderCounts.CloudLegend).toBeUndefined();
  });

  it('updates only the liked post', async () => {
    const phone = createSignedInPhone();
    const { community } = phone.backend;
    for (const text of ['First', 'Second', 'Third']) community.addPost(phone.userId, { text });
    await launchApp(phone, '/community');

    const renderCounts = await countRenders(() => {
      fireEvent.press(screen.getAllByLabelText('Like: 0')[1]);
      return advanceTime();
    });

    expect(screen.getByLabelText('Like: 1')).toBeOnTheScreen();
    expect(renderCounts).toMatchObject({ PostCard: 1, ReactionButton: 2 });
  });
});

describe('virtualized lists', () => {
  it('mounts under 20 of 500 plots after scrolling to the middle', async () => {
    const phone = createSignedInPhone();
    phone.backend.plots.addPlots(phone.userId, MAX_PLOT_COUNT);
    await launchApp(phone, '/plots');

    await scrollList(25_000);

    expect(screen.getByText('Plot 250')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Plot \d+$/).length).toBeLessThan(20);
  });

  it('mounts under 20 cells and no marker for 2,000 survey points', async () => {
    await launchSurvey(MAX_POLYGON_POINT_COUNT);

    expect(screen.getAllByText(/^\d+\) /).length).toBeLessThan(20);
    expect(screen.queryAllByLabelText(/^Corner/)).toHaveLength(0);
  });
});
