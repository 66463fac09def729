/** Applied in order. A URL goes first, because its query can hold any of the other values. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/([?#])[\w%-]+=[^\s"')]*?(?=(:\d+:\d+)?([\s"')]|$))/g, '$1[query]'],
  [/[^\s"'<>(),;:]+(@|%40)[^\s"'<>(),;:]+/g, '[email]'],
  [/Bearer\s+\S+/gi, '[token]'],
  // Session tokens, sign-in codes, push tokens, receipts and UUIDs.
  [/[\w-]{32,}/g, '[token]'],
  // Two decimals of a degree already identify a village.
  [/-?\b\d{1,3}\.\d{2,}/g, '[coordinate]'],
  [/\b\d{1,3}°\s*\d[\d\s.'"′″]*/g, '[coordinate]'],
];

function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/**
 * Returns a copy of `error` without tokens, e-mail addresses or coordinates. Only the name, the
 * message and the stack are copied, because any other property can hold user data.
 */
export function redactError(error: unknown): Error {
  const original = error instanceof Error ? error : new Error(String(error));
  const redactedError = new Error(redactText(original.message));
  redactedError.name = original.name;
  redactedError.stack = redactText(original.stack ?? '');
  return redactedError;
}
