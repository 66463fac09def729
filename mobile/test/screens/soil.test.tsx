import { screen } from '@testing-library/react-native';
import { SQUARE_POINTS } from '../../../core/test/builders';
import { tapMap } from '../fakes/FakeMap';
import { launchApp, pressControl, restartApp, typeText } from '../support/app';
import { typePond } from '../support/landTools';
import { createSignedInPhone } from '../support/phone';

let phone;

beforeEach(async () => {
  phone = createSignedInPhone();
  phone.backend.plots.addPlot(phone.userId);
  await launchApp(phone, '/land/soil');
});

function listResults() {
  return screen
    .queryAllByLabelText(/^[\d,.]+ (m³|loads?)$/)
    .map(({ props }) => props['aria-label']);
}

it('shows both volumes of a long pond, each with its loads', async () => {
  await typePond({ lengthM: 40, widthM: 10, depthM: 3, slopeRatio: 1.5 });

  expect(listResults()).toEqual(['542.4 m³', '46 loads', '606.0 m³', '51 loads']);
});

it.each(['0', '10001'])('names the range for a depth of %s', async (text) => {
  await typeText('Depth (m)', text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number above 0 and up to 10,000.');
});

describe('fill', () => {
  beforeEach(async () => {
    await pressControl('Land fill');
    await typeText('Current height (m)', '0.5');
    await typeText('Target height (m)', '0.8');
    await typeText('Area', '1600');
  });

  it.each(['1,600', '๑๖๐๐', ' 1600.0 '])('reads the area "%s" as 1600', async (text) => {
    await typeText('Area', text);

    expect(listResults()).toEqual(['480.0 m³', '40 loads']);
  });

  it.each([
    ['Area', '1,5', /Use a point for decimals/],
    ['Compaction (%)', '1,5', /Use a point for decimals/],
    ['Truck capacity (m³)', '', /Enter a number/],
    ['Target height (m)', '0.5', /Nothing to fill/],
  ])('gives a message and no result when %s is "%s"', async (label, text, expectedMessage) => {
    await typeText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listResults()).toEqual([]);
  });

  it('takes the area in rai', async () => {
    await typeText('Area', '2');
    await pressControl('rai');

    expect(listResults()).toEqual(['960.0 m³', '80 loads']);
  });

  it('takes the area of a plot', async () => {
    await pressControl('Use a survey or plot');
    await pressControl(/North field/);

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('1598.4');
  });

  it('takes the area of the unsaved survey', async () => {
    await pressControl('Use a survey or plot');
    await pressControl('Measure an area');
    await tapMap(...SQUARE_POINTS.slice(0, 3));
    await pressControl('Back');

    await pressControl('Use a survey or plot');
    await pressControl(/Current survey/);

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('799.2');
  });

  it('prices the loads at the typed capacity and allowance', async () => {
    await typeText('Truck capacity (m³)', '6');
    await typeText('Compaction (%)', '25');
    await typeText('Price per load', '350');

    expect(screen.getByLabelText('Total price: 35,000')).toBeOnTheScreen();
  });

  it('keeps the inputs when the app is killed', async () => {
    await restartApp(phone, '/land/soil');

    expect(listResults()).toEqual(['480.0 m³', '40 loads']);
  });
});
