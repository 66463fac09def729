import { expect, it } from 'vitest';
import { findSignInCode } from '../../src';

const CODE = 'a-B_'.repeat(10) + 'xyz';
const LINK = `https://api.example/auth/link?code=${CODE}`;

it.each([
  ['a link', LINK],
  ['a bare code', ` ${CODE}\n`],
  ['a whole mail', `Open this link:\n<${LINK}>\nIt works once.`],
  ['a wrapped link', `https://scanner.example/?url=${encodeURIComponent(LINK)}&id=1`],
])('finds the code in %s', (_, text) => {
  expect(findSignInCode(text)).toBe(CODE);
});

it('returns null for a truncated link', () => {
  expect(findSignInCode(LINK.slice(0, -1))).toBeNull();
});
