import { describe, expect } from 'vitest';
import { it } from '../support/fixtures';
import { listRoutes } from '../support/route-access';

const EMAIL = 'grower@example.com';

describe('PATCH /me', () => {
  it('stores the display name and language', async ({ server }) => {
    const grower = await server.signIn();

    await grower.patch('/me', { displayName: ' สวนทดสอบ ', language: 'th' });

    expect((await grower.get('/me')).body).toMatchObject({
      displayName: 'สวนทดสอบ',
      language: 'th',
    });
  });

  it.for(['', 'a'.repeat(41)])('refuses the display name "%s"', async (displayName, { server }) => {
    const grower = await server.signIn();

    expect((await grower.patch('/me', { displayName })).status).toBe(400);
  });

  it('changes nothing for an empty update', async ({ server }) => {
    const grower = await server.signIn();

    expect((await grower.patch('/me', {})).body).toEqual(grower.user);
  });
});

it('ends only the calling session on sign-out', async ({ server }) => {
  const [firstPhone, secondPhone] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];

  await firstPhone.post('/auth/sign-out');

  expect((await firstPhone.get('/me')).status).toBe(401);
  expect((await secondPhone.get('/me')).status).toBe(200);
});

describe('DELETE /me', () => {
  /** Tables that keep an emptied row with the id of a deleted user. */
  const TOMBSTONE_TABLES = ['users'];

  async function findTablesContaining(server, text: string) {
    const rows = await server.queryRows(
      `select tablename from pg_tables
       where schemaname = 'public'
         and strpos(query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text, $1) > 0
       order by tablename`,
      [text],
    );
    return rows.map((row) => row.tablename);
  }

  /** Creates rows through every route's request factory, so a new feature is covered by default. */
  async function createUserWithData(server) {
    const grower = await server.signIn(EMAIL);
    for (const { createRequest } of listRoutes('anyUser', 'ownList', 'ownRow')) {
      await createRequest(grower, server);
    }
    await server.requestSignIn(EMAIL);
    return grower;
  }

  it('leaves the user id only in tombstone rows', async ({ server }) => {
    const grower = await createUserWithData(server);

    await grower.delete('/me');

    expect(await findTablesContaining(server, grower.user.id)).toEqual(TOMBSTONE_TABLES);
  });

  it.for(['email', 'displayName'])('removes the %s from every table', async (field, { server }) => {
    const grower = await createUserWithData(server);

    await grower.delete('/me');

    expect(await findTablesContaining(server, grower.user[field])).toEqual([]);
  });

  it('gives the address a new user on its next sign-in', async ({ server }) => {
    const grower = await server.signIn(EMAIL);

    await grower.delete('/me');

    expect((await server.signIn(EMAIL)).user.id).not.toBe(grower.user.id);
  });
});
