import { HOUR_MS, MINUTE_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { it } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/http-client';

const EMAIL = 'grower@example.com';

describe('POST /auth/request', () => {
  it('mails a code of 32 bytes', async ({ server }) => {
    const { code } = await server.requestSignIn(EMAIL);

    expect(Buffer.from(code, 'base64url')).toHaveLength(32);
  });

  it('writes the mail in the requested language', async ({ server }) => {
    await server.requestSignIn(EMAIL, 'th');

    expect(server.mailer.mails[0].subject).toBe('ลิงก์เข้าสู่ระบบดินฟ้า');
  });

  it('answers alike for an address with and without an account', async ({ server }) => {
    await server.signIn(EMAIL);

    const known = await server.guest.post('/auth/request', { email: EMAIL });
    const unknown = await server.guest.post('/auth/request', { email: 'new@example.com' });

    const expected = [200, { requestId: expect.any(String) }];
    expect([known.status, known.body]).toEqual(expected);
    expect([unknown.status, unknown.body]).toEqual(expected);
  });

  it('refuses the sixth mail to one address in an hour', async ({ server }) => {
    await runConcurrently(5, () => server.requestSignIn(EMAIL));

    const response = await server.guest.post('/auth/request', { email: EMAIL });

    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '3600']);
  });

  it('sends mail again an hour after the limit was reached', async ({ server }) => {
    await runConcurrently(5, () => server.requestSignIn(EMAIL));
    server.clock.advanceTime(HOUR_MS);

    expect((await server.guest.post('/auth/request', { email: EMAIL })).status).toBe(200);
  });

  it('refuses the 101st mail from one IP address in an hour', async ({ server }) => {
    const responses = await runConcurrently(101, (index) =>
      server.guest.post('/auth/request', { email: `grower${index}@example.com` }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 100, 429: 1 });
  });

  it('does not count mails that failed against the address', async ({ server }) => {
    const requestMail = () => server.guest.post('/auth/request', { email: EMAIL });
    server.mailer.isFailing = true;
    const failures = await runConcurrently(5, requestMail);
    server.mailer.isFailing = false;

    expect(countStatuses([...failures, await requestMail()])).toEqual({ 503: 5, 200: 1 });
  });
});

describe('GET /auth/link', () => {
  it('links to the app', async ({ server }) => {
    const { code } = await server.requestSignIn(EMAIL);

    const { body } = await server.guest.get(`/auth/link?code=${code}`);

    expect(String(body)).toContain(`href="dinfa://auth/link?code=${code}"`);
  });

  it('refuses markup as the code', async ({ server }) => {
    expect((await server.guest.get('/auth/link?code="><b>')).status).toBe(400);
  });
});

describe('POST /auth/verify', () => {
  it('succeeds once after a mail scanner has opened the link twice', async ({ server }) => {
    const verification = await server.requestSignIn(EMAIL);
    await runConcurrently(2, () => server.guest.get(`/auth/link?code=${verification.code}`));

    const first = await server.guest.post('/auth/verify', verification);
    const second = await server.guest.post('/auth/verify', verification);

    expect([first.status, second.status]).toEqual([200, 401]);
  });

  it('gives one success for 20 concurrent verifications', async ({ server }) => {
    const verification = await server.requestSignIn(EMAIL);

    const responses = await runConcurrently(20, () =>
      server.guest.post('/auth/verify', verification),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 19 });
  });

  it.for([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 401],
  ])('after %i ms returns %i', async ([ageMs, expectedStatus], { server }) => {
    const verification = await server.requestSignIn(EMAIL);
    server.clock.advanceTime(ageMs);

    expect((await server.guest.post('/auth/verify', verification)).status).toBe(expectedStatus);
  });

  it("refuses a code with another request's id", async ({ server }) => {
    const { code } = await server.requestSignIn(EMAIL);
    const { requestId } = await server.requestSignIn(EMAIL);

    const { body } = await server.guest.post('/auth/verify', { requestId, code });

    expect(body.code).toBe('invalid_sign_in_code');
  });

  it('ignores letter case and spaces around the address', async ({ server }) => {
    const first = await server.signIn(EMAIL);
    const second = await server.signIn(' Grower@Example.com ');

    expect(second.user.id).toBe(first.user.id);
  });

  it('creates one user for concurrent first sign-ins', async ({ server }) => {
    const verifications = [await server.requestSignIn(EMAIL), await server.requestSignIn(EMAIL)];

    const [first, second] = await Promise.all(
      verifications.map((verification) => server.guest.post('/auth/verify', verification)),
    );

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('stores neither codes nor tokens in plain text', async ({ server }) => {
    const { token } = await server.signIn(EMAIL);
    const { code } = await server.requestSignIn(EMAIL);

    const rows = await server.queryRows('select * from sessions, sign_in_requests');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${code}`));
  });
});

it('deletes only expired sign-in requests in the retention job', async ({ server }) => {
  await server.requestSignIn('expired@example.com');
  server.clock.advanceTime(HOUR_MS);
  await server.requestSignIn(EMAIL);

  await server.runScheduledJob('delete_expired_sign_in_requests');

  expect(await server.queryRows('select email from sign_in_requests')).toEqual([{ email: EMAIL }]);
});
