import { alertMessages } from '../../../mobile/i18n/alerts';
import type { Scenes } from '../scene';

export default {
  alerts: {
    path: '/alerts?view=history',
    user: 'grower',
    runSteps: async ({ language, captureScreen, pressControl }) => {
      const messages = alertMessages[language];
      await captureScreen('alerts-history');
      await pressControl(messages.views.rules);
      await captureScreen('alerts-rules');
      await pressControl(messages.conditions.rain({ type: 'rain', threshold: 2 }));
      await captureScreen('alerts-threshold');
    },
  },
  'alerts-empty': {
    path: '/alerts?view=history',
    user: 'newMember',
    runSteps: ({ captureScreen }) => captureScreen('alerts-empty'),
  },
  'alerts-guest': {
    path: '/alerts',
    user: 'guest',
    runSteps: ({ captureScreen }) => captureScreen('alerts-guest'),
  },
} satisfies Scenes;
