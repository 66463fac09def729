import { commonMessages } from '../../../mobile/i18n/common';
import { mapMessages } from '../../../mobile/i18n/map';
import { plotMessages } from '../../../mobile/i18n/plots';
import type { Scenes } from '../scene';

const LONG_NAME = 'นาข้าวเหนียวแปลงใหญ่ติดคลองชลประทานฝั่งตะวันออกของหมู่บ้าน';

export default {
  plots: {
    path: '/plots',
    user: 'grower',
    runSteps: ({ captureFullHeight }) => captureFullHeight('plots'),
  },
  'plot-editor': {
    path: '/plots',
    user: 'newMember',
    runSteps: async ({ page, language, captureScreen, pressControl }) => {
      const messages = plotMessages[language];
      const common = commonMessages[language];
      const map = mapMessages[language];
      await captureScreen('plots-empty');
      await pressControl(messages.addPlot);
      await captureScreen('plot-editor-empty');
      await page.mouse.click(80, 160);
      await page.mouse.click(270, 140);
      await page.mouse.click(290, 290);
      await page.mouse.click(100, 310);
      await page.mouse.click(330, 200);
      await captureScreen('plot-editor-crossing');
      await pressControl(map.undo);
      await pressControl(map.corner(2));
      await captureScreen('plot-editor');
      await pressControl(map.typeCoordinates);
      await page.getByRole('textbox').fill('102.7, 16.5');
      await pressControl(map.addCoordinates);
      await captureScreen('plot-editor-coordinates');
      await pressControl(common.cancel);
      await pressControl(common.next);
      await page.getByRole('textbox', { name: messages.name }).fill(LONG_NAME);
      await captureScreen('plot-details');
      await page.context().setOffline(true);
      await pressControl(messages.savePlot);
      await captureScreen('plots-pending');
    },
  },
} satisfies Scenes;
