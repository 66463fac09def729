import { expect } from 'vitest';
import { it } from '../support/fixtures';
import { runConcurrently } from '../support/http-client';
import { buildNewRule, createRule } from './requests';

async function listRules(owner) {
  return (await owner.get('/alert-rules')).body.items;
}

it('gives a temperature rule a window of 3 hours by default', async ({ server }) => {
  expect((await createRule(await server.signIn(), { type: 'tempChange' })).windowH).toBe(3);
});

it('names the range of a threshold that is outside it', async ({ server }) => {
  const grower = await server.signIn();

  const { body } = await grower.post('/alert-rules', buildNewRule({ threshold: 0 }));

  expect(body.message).toBe('threshold: must be from 0.1 to 200 when type is "rain"');
});

it('keeps one rule per location and type', async ({ server }) => {
  const grower = await server.signIn();

  await runConcurrently(5, () => grower.post('/alert-rules', buildNewRule()));

  expect(await listRules(grower)).toHaveLength(1);
});

it('does not undo an update when the create is replayed', async ({ server }) => {
  const grower = await server.signIn();
  const rule = await createRule(grower);
  await grower.put(`/alert-rules/${rule.id}`, { ...rule, threshold: 2 });

  expect((await grower.post('/alert-rules', rule)).body.threshold).toBe(2);
});

it('does not restore a deleted rule when the create is replayed', async ({ server }) => {
  const grower = await server.signIn();
  const rule = await createRule(grower);
  await grower.delete(`/alert-rules/${rule.id}`);

  await grower.post('/alert-rules', rule);

  expect(await listRules(grower)).toEqual([]);
});

it('does not list the rules of a deleted plot', async ({ server }) => {
  const grower = await server.signIn();
  const { plotId } = await createRule(grower);

  await grower.delete(`/plots/${plotId}`);

  expect(await listRules(grower)).toEqual([]);
});

it('stores the position rounded to 0.01°', async ({ server }) => {
  const grower = await server.signIn();

  await grower.put('/me/location', { lat: 16.43219, lon: 102.82861 });

  expect((await grower.get('/me/alert-delivery')).body.location).toMatchObject({
    lat: 16.43,
    lon: 102.83,
  });
});
