import { createLocalProjection, SECOND_MS } from '@dinfa/core';
import { landMessages } from '../../../mobile/i18n/land';
import { soilMessages } from '../../../mobile/i18n/soil';
import { surveyMessages } from '../../../mobile/i18n/survey';
import { DEMO_FARM_POINT } from '../../demo';
import type { SceneContext, Scenes } from '../scene';

const WALKED_POINT_COUNT = 4;

type OffsetM = [x: number, y: number];

function createPolygonFeature(name: string, ...rings: OffsetM[][]): object {
  const { toLatLon } = createLocalProjection([DEMO_FARM_POINT]);
  const coordinates = rings.map((ring) =>
    ring.map(([x, y]) => toLatLon({ x, y })).map(({ lat, lon }) => [lon, lat]),
  );
  return { type: 'Feature', properties: { name }, geometry: { type: 'Polygon', coordinates } };
}

const FIELDS_GEOJSON = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    createPolygonFeature(
      'นาริมคลอง',
      [
        [-8, 0],
        [120, 0],
        [110, 80],
        [0, 90],
        [0, -8],
      ],
      [
        [40, 30],
        [60, 30],
        [50, 50],
      ],
    ),
    createPolygonFeature('', [
      [200, 0],
      [260, 10],
      [230, 70],
    ]),
  ],
});

async function fillFields({ page }: SceneContext, texts: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

async function chooseFile(context: SceneContext, name: string, text: string): Promise<void> {
  const fileChooser = context.page.waitForEvent('filechooser');
  await context.pressControl(surveyMessages[context.language].chooseFile);
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export default {
  'land-guest': {
    path: '/land',
    user: 'guest',
    runSteps: ({ captureFullHeight }) => captureFullHeight('land-guest'),
  },
  'land-survey': {
    path: '/land/survey',
    user: 'grower',
    runSteps: async (context) => {
      const { page, language, captureScreen, captureFullHeight, pressControl } = context;
      const [land, survey] = [landMessages[language], surveyMessages[language]];
      await captureScreen('survey-empty');
      await pressControl(survey.startWalk);
      for (let index = 0; index < WALKED_POINT_COUNT; index++) {
        await page.waitForTimeout(3 * SECOND_MS);
        await pressControl(survey.addPosition);
      }
      await captureScreen('survey-walk');
      await pressControl(survey.stopWalk);
      await pressControl(land.saveOrShare);
      await fillFields(context, { [land.name]: 'นาหนองบัว' });
      await captureFullHeight('survey-result');
      await pressControl(land.saveMeasurement);
      await captureFullHeight('land-saved');
      await pressControl('นาหนองบัว');
      await captureScreen('land-measurement');
    },
  },
  'land-import': {
    path: '/land/survey',
    user: 'guest',
    runSteps: async (context) => {
      const { language, captureScreen, pressControl } = context;
      await pressControl(surveyMessages[language].importFile);
      await captureScreen('survey-import');
      await chooseFile(context, 'utm.csv', 'easting,northing\n254700,1828100');
      await captureScreen('survey-import-error');
      await chooseFile(context, 'fields.geojson', FIELDS_GEOJSON);
      await captureScreen('survey-import-choice');
      await pressControl('นาริมคลอง');
      await captureScreen('survey-loops');
      await pressControl(surveyMessages[language].removeLoops(1));
      await captureScreen('survey');
    },
  },
  'land-pond': {
    path: '/land/soil',
    user: 'guest',
    runSteps: async (context) => {
      const { language, captureScreen, captureFullHeight, pressControl } = context;
      const { topLength, topWidth, depth, slope, pricePerLoad, allowances } =
        soilMessages[language];
      await captureScreen('pond-empty');
      await fillFields(context, { [topLength]: '4', [topWidth]: '4', [depth]: '3', [slope]: '1' });
      await captureScreen('pond-impossible');
      await fillFields(context, { [topLength]: '40', [topWidth]: '10', [slope]: '1.5' });
      await fillFields(context, { [allowances.pond]: '25', [pricePerLoad]: '350' });
      await captureFullHeight('pond');
      await pressControl(landMessages[language].saveOrShare);
      await captureFullHeight('pond-result');
    },
  },
  'land-fill': {
    path: '/land/soil',
    user: 'grower',
    runSteps: async (context) => {
      const { language, captureScreen, captureFullHeight, pressControl } = context;
      const { chooseArea, currentHeight, targetHeight } = soilMessages[language];
      await pressControl(landMessages[language].tools.fill);
      await pressControl(chooseArea);
      await captureScreen('fill-area');
      await pressControl('นาหลังบ้าน');
      await fillFields(context, { [currentHeight]: '-0.25', [targetHeight]: '0.5' });
      await captureFullHeight('fill');
    },
  },
  'land-radius': {
    path: '/land/radius',
    user: 'guest',
    runSteps: async (context) => {
      await fillFields(context, { [landMessages[context.language].radius]: '100' });
      await context.captureScreen('radius');
    },
  },
} satisfies Scenes;
