import { exportGeometry, MAX_BOUNDARY_FILE_BYTES, SECOND_MS } from '@dinfa/core';
import { act, screen } from '@testing-library/react-native';
import { SQUARE_POINTS } from '../../../core/test/builders';
import { getMapProps, tapMap } from '../fakes/FakeMap';
import { advanceTime, launchApp, pressControl, restartApp } from '../support/app';
import { createPhone } from '../support/phone';

const [A, B, C, D] = SQUARE_POINTS;
let phone;

beforeEach(async () => {
  phone = createPhone();
  phone.network.isOnline = false;
  await launchApp(phone, '/land/survey');
});

function getSurveyPoints() {
  return getMapProps().shapes[0].points;
}

describe('tapping', () => {
  it('gives a length for two points', async () => {
    await tapMap(A, B);

    expect(screen.getByLabelText('Length: 39.9 m')).toBeOnTheScreen();
  });

  it('gives the area and perimeter of a ring', async () => {
    await tapMap(A, B, C, D);

    expect(screen.getByLabelText('1,598 m²')).toBeOnTheScreen();
    expect(screen.getByLabelText('Perimeter: 160.3 m')).toBeOnTheScreen();
  });

  it("lists a point's coordinates and segment length", async () => {
    await tapMap(A, B, C);

    expect(await screen.findByRole('button', { name: /16.000000, 103.000374/ })).toHaveTextContent(
      /40.2 m to point 3/,
    );
  });

  it('keeps three points when the app is killed', async () => {
    await tapMap(A, B, C);

    await restartApp(phone, '/land/survey');

    expect(getSurveyPoints()).toEqual([A, B, C]);
  });

  it('gives no result for crossing edges', async () => {
    await tapMap(A, C, B, D);

    expect(screen.getByRole('button', { name: 'Save or share' })).toBeDisabled();
  });

  it('removes a small loop on request', async () => {
    await tapMap({ ...A, lon: 102.99998 }, B, C, D, { ...A, lat: 15.99998 });

    await pressControl('Remove 1 small loop');

    expect(screen.getByLabelText('1,598 m²')).toBeOnTheScreen();
  });

  it('keeps the screen awake until the user leaves', async () => {
    await pressControl('Back');

    expect(phone.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('walking', () => {
  async function walkTo(point, accuracyM = 5) {
    await act(async () => phone.geolocation.emitPosition({ ...point, accuracyM }));
  }

  beforeEach(async () => {
    await pressControl('Walk with GPS');
    await advanceTime();
  });

  it('shows the live accuracy', async () => {
    await walkTo(A, 4);

    expect(screen.getByText('GPS good ±4 m')).toBeOnTheScreen();
  });

  it('accepts and flags a point worse than 20 m', async () => {
    await walkTo(A, 25);

    await pressControl('Add this point');
    await pressControl('Stop GPS');

    expect(getMapProps().markers).toMatchObject([{ ...A, kind: 'flaggedVertex' }]);
    expect(await screen.findByText('GPS weak ±25 m')).toBeOnTheScreen();
  });

  it("shows the area's uncertainty", async () => {
    for (const point of SQUARE_POINTS) {
      await walkTo(point);
      await pressControl('Add this point');
    }

    expect(screen.getByLabelText('GPS uncertainty: ±283 m²')).toBeOnTheScreen();
  });

  it('adds one point for a double press', async () => {
    await walkTo(A);

    await pressControl('Add this point');
    await pressControl('Add this point');

    expect(screen.getAllByRole('button', { name: /^Corner/ })).toHaveLength(1);
  });

  it('does not add a fix that is over 10 s old', async () => {
    await walkTo(A);

    await advanceTime(11 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Add this point' })).toBeDisabled();
  });

  it('stops GPS when another screen opens', async () => {
    await pressControl('Import a boundary');

    expect(phone.geolocation.listeners.size).toBe(0);
  });
});

describe('import', () => {
  const toRing = (...points) => points.map(({ lat, lon }) => [lon, lat]);
  const SQUARE_KML = exportGeometry({ name: 'Square', points: SQUARE_POINTS }, 'kml').text;

  async function chooseFile() {
    await pressControl('Import a boundary');
    await pressControl('Choose a file');
    await advanceTime();
  }

  async function importText(fileName, text) {
    phone.documentPicker.setTextFile(fileName, text);
    await chooseFile();
  }

  it("opens a file's only boundary in view", async () => {
    await importText('a.kml', SQUARE_KML);

    expect(getSurveyPoints()).toEqual(SQUARE_POINTS);
    expect(getMapProps().focusRegion.lon).toBeCloseTo(103, 3);
  });

  it('lets the user pick among several boundaries', async () => {
    const coordinates = [[toRing(A, B, C)], [toRing(A, C, D)]];
    await importText('a.geojson', JSON.stringify({ type: 'MultiPolygon', coordinates }));

    await pressControl(/Boundary 2/);
    await advanceTime();

    expect(getSurveyPoints()).toEqual([A, C, D]);
  });

  it('says that a hole was left out', async () => {
    const coordinates = [toRing(A, B, C, D), toRing(A, B, C)];

    await importText('a.geojson', JSON.stringify({ type: 'Polygon', coordinates }));

    expect(screen.getByRole('alert')).toHaveTextContent(/1 hole was left out/);
  });

  it('keeps the current survey when the user declines to replace it', async () => {
    await tapMap(A, C);
    phone.confirmAction.mockResolvedValue(false);

    await importText('a.kml', SQUARE_KML);
    await pressControl('Back');

    expect(getSurveyPoints()).toEqual([A, C]);
  });

  it('names the row and the cause of a refusal', async () => {
    await importText('a.csv', 'x,y\n254700,1828100');

    expect(screen.getByText(/^Row 2: The file uses UTM/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();
    phone.documentPicker.file = {
      name: 'a.kml',
      byteCount: MAX_BOUNDARY_FILE_BYTES + 1,
      readBytes,
    };

    await chooseFile();

    expect(screen.getByText(/more than 10 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });
});
