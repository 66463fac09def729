import { DAY_MS } from '@dinfa/core';
import { createQueryClient } from '../../state/queries/queryClient';
import { QUERY_STORAGE_BUDGETS } from '../../state/queries/queryKeys';
import { QueryPersister } from '../../state/queries/QueryPersister';
import { FakeStorage } from '../fakes/FakeStorage';

async function loadQueryClient(storage) {
  const crashReporter = { recordError: jest.fn() };
  const queryClient = createQueryClient(crashReporter);
  const persister = new QueryPersister({ storage, crashReporter }, queryClient);
  await persister.restoreQueries();
  persister.subscribeToCache();
  return queryClient;
}

async function listRestoredKeys(storage) {
  return (await loadQueryClient(storage)).getQueriesData({}).map(([queryKey]) => queryKey);
}

it('restores only the queries of the last 7 days', async () => {
  const storage = new FakeStorage();
  const queryClient = await loadQueryClient(storage);

  for (const ageDays of [6.9, 7.1]) {
    queryClient.setQueryData(
      ['device', 'forecast', ageDays],
      {},
      { updatedAt: Date.now() - ageDays * DAY_MS },
    );
  }

  expect(await listRestoredKeys(storage)).toEqual([['device', 'forecast', 6.9]]);
});

it('evicts the oldest query of the same name when its budget is spent', async () => {
  const storage = new FakeStorage();
  const queryClient = await loadQueryClient(storage);
  const data = 'x'.repeat(QUERY_STORAGE_BUDGETS.forecast * 0.6);

  queryClient.setQueryData(['user', 'plots'], [], { updatedAt: Date.now() - 2000 });
  queryClient.setQueryData(['device', 'forecast', 'older'], data, { updatedAt: Date.now() - 1000 });
  queryClient.setQueryData(['device', 'forecast', 'newer'], data);

  expect(await listRestoredKeys(storage)).toEqual([
    ['user', 'plots'],
    ['device', 'forecast', 'newer'],
  ]);
});

it('restores the other queries when one record is corrupt', async () => {
  const storage = new FakeStorage();
  (await loadQueryClient(storage)).setQueryData(['user', 'plots'], []);

  storage.values.set('v1.device.query.corrupt', '{"queryKey":');

  expect(await listRestoredKeys(storage)).toEqual([['user', 'plots']]);
});
