import { it as itWithServer } from '../support/fixtures';
import { createRule } from './requests';

/** Adds `grower`, who has a rain rule at 10 mm/h on a plot whose forecast has 15 mm at +5 h. */
export const it = itWithServer.extend({
  grower: async ({ server }, provideFixture) => {
    server.weatherSource.hourOverrides = { 5: { rainMm: 15 } };
    const grower = await server.signIn();
    await provideFixture({ ...grower, rule: await createRule(grower) });
  },
});
