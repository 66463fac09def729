import { act, screen } from '@testing-library/react-native';
import { SQUARE_POINTS } from '../../../core/test/builders';
import { ApiError } from '../../api/errors';
import { getMapProps, tapMap } from '../fakes/FakeMap';
import {
  advanceTime,
  killApp,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

const [A, B, C, D] = SQUARE_POINTS;

function getOutline() {
  return getMapProps().shapes[0].points;
}

async function drawAndNameSquare() {
  await tapMap(A, B, C, D);
  await pressControl('Next');
  await typeText('Plot name', 'North field');
}

async function saveSquare() {
  await drawAndNameSquare();
  await pressControl('Save plot');
  await advanceTime();
}

describe('editor', () => {
  beforeEach(() => launchApp(createPhone(), '/plots/new'));

  it('updates the area during a drag', async () => {
    await tapMap(A, B, C, D);

    act(() => getMapProps().onMarkerDrag('3', A));

    expect(screen.getByLabelText('799 m²')).toBeOnTheScreen();
  });

  it('moves a corner at the end of a drag', async () => {
    await tapMap(A, B, C);

    act(() => getMapProps().onMarkerDragEnd('2', D));

    expect(getOutline()).toEqual([A, B, D]);
  });

  it('inserts a corner at the middle of an edge', async () => {
    await tapMap(A, B, C);

    await pressControl('Corner 1');
    await pressControl('Add a corner after corner 1');

    expect(getOutline()).toEqual([A, { lat: 16, lon: expect.closeTo(103.00018685, 8) }, B, C]);
  });

  it('deletes the selected corner', async () => {
    await tapMap(A, B, C, D);

    await pressControl('Corner 2');
    await pressControl('Delete the selected corner');

    expect(getOutline()).toEqual([A, C, D]);
  });

  it('undoes the last change', async () => {
    await tapMap(A, B, C, D);

    await pressControl('Undo');

    expect(getOutline()).toEqual([A, B, C]);
  });

  it('marks crossing edges', async () => {
    await tapMap(A, C, B, D);

    const markedEdges = getMapProps().shapes.filter((shape) => shape.kind === 'invalidEdge');

    expect(markedEdges.map((edge) => edge.points)).toEqual([
      [A, C],
      [B, D],
    ]);
  });

  it.each([
    ['crossing edges', [A, C, B, D]],
    ['the points A, B, A', [A, B, A]],
  ])('does not continue with %s', async (_, points) => {
    await tapMap(...points);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('adds pasted coordinates', async () => {
    await pressControl('Type coordinates');

    await typeText(
      'Latitude, longitude',
      SQUARE_POINTS.map(({ lat, lon }) => `${lat}, ${lon}`).join('\n'),
    );
    await pressControl('Add to the map');

    expect(getOutline()).toEqual(SQUARE_POINTS);
  });

  it('restores the boundary after a switch to a pin and back', async () => {
    await tapMap(A, B, C, D);

    await pressControl('Pin');
    await pressControl('Boundary');

    expect(getOutline()).toEqual(SQUARE_POINTS);
  });
});

describe('saving', () => {
  let phone;

  beforeEach(async () => {
    phone = createSignedInPhone();
    await launchApp(phone, '/plots/new');
  });

  it('requires a name', async () => {
    await tapMap(A, B, C);
    await pressControl('Next');

    await pressControl('Save plot');

    expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
  });

  it('keeps an offline plot pending across a restart', async () => {
    await setOnline(phone, false);
    await saveSquare();

    await restartApp(phone, '/plots');

    expect(screen.getByRole('button', { name: /North field/ })).toHaveTextContent(/Pending/);
  });

  it('lists one plot after a lost response and a restart', async () => {
    phone.backend.isLosingResponses = true;
    await saveSquare();
    await killApp();
    phone.backend.isLosingResponses = false;

    await launchApp(phone, '/plots');

    expect(phone.backend.plots.rows.size).toBe(1);
    expect(screen.getByRole('button', { name: /North field/ })).not.toHaveTextContent(/Pending/);
  });

  it('discards a rejected plot with a toast', async () => {
    phone.backend.failures.createPlot = new ApiError(422, 'plot_limit_reached', '');

    await saveSquare();

    expect(screen.getByText(/^Not saved\. You can keep up to 500 plots/)).toBeOnTheScreen();
    expect(screen.queryByText('North field')).toBeNull();
  });

  it('keeps the form when the phone cannot store the write', async () => {
    await drawAndNameSquare();
    phone.storage.isFull = true;

    await pressControl('Save plot');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plot name')).toHaveDisplayValue('North field');
  });
});

it("saves a guest's plot after a sign-in that restarts the app", async () => {
  const phone = createPhone();
  await launchApp(phone, '/plots/new');
  await drawAndNameSquare();
  await pressControl('Sign in to save');
  await typeText('E-mail address', 'grower@example.com');
  await pressControl('Send the link');

  await restartApp(phone, `/auth/link?code=${phone.backend.accounts.mails[0].code}`);
  await pressControl('Save plot');
  await advanceTime();

  expect([...phone.backend.plots.rows.values()]).toMatchObject([
    { name: 'North field', points: SQUARE_POINTS },
  ]);
});

describe('list', () => {
  let phone;

  beforeEach(async () => {
    phone = createSignedInPhone();
    phone.backend.plots.addPlot(phone.userId);
    phone.backend.forecast.hourOverrides = { 2: { rainMm: 4 } };
    await launchApp(phone, '/plots');
  });

  it("opens a plot's forecast from today's weather", async () => {
    await pressControl(/Rain today 4.0 mm/);

    expect(await screen.findByLabelText('North field. Change place')).toBeOnTheScreen();
  });

  it('edits a plot', async () => {
    await pressControl(/North field/);
    await pressControl('Next');
    await typeText('Crop note (optional)', 'Jasmine rice');

    await pressControl('Save plot');
    await advanceTime();

    expect(phone.backend.plots.listPlots(phone.userId)).toMatchObject([
      { name: 'North field', cropNote: 'Jasmine rice' },
    ]);
  });

  it('deletes a plot', async () => {
    await pressControl(/North field/);

    await pressControl('Delete plot');

    expect(await screen.findByText('Add your first plot')).toBeOnTheScreen();
    expect(phone.backend.plots.rows.size).toBe(0);
  });
});
