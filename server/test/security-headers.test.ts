import { expect } from 'vitest';
import { it } from './support/fixtures';

it.for([`/auth/link?code=${'a'.repeat(43)}`, '/me', '/unknown'])(
  'sends the security headers for %s',
  async (path, { server }) => {
    const { headers } = await server.guest.get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  },
);
