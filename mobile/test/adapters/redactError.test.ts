import { redactError } from '../../adapters/redactError';

const TOKEN = 'aB3_x-9'.repeat(6);

it.each([
  [`Rejected ${TOKEN}`, 'Rejected [token]'],
  ['authorization: Bearer short', 'authorization: [token]'],
  ['No account for "grower+1@example.co.th"', 'No account for "[email]"'],
  ['No account for ชาวนา@ตัวอย่าง.ไทย', 'No account for [email]'],
  ['No account for grower%40example.com', 'No account for [email]'],
  ['Bad point {"lat":16.4321,"lon":-102.83}', 'Bad point {"lat":[coordinate],"lon":[coordinate]}'],
  ['Bad key 16.432,102.823', 'Bad key [coordinate],[coordinate]'],
  [`Bad point 16°25'55.6"N`, 'Bad point [coordinate]N'],
  ['GET /forecast?lat=16&lon=102 failed', 'GET /forecast?[query] failed'],
  ['Cannot open dinfa://auth/link#code=abc', 'Cannot open dinfa://auth/link#[query]'],
  ['index must be below 168, received 200', 'index must be below 168, received 200'],
])('converts the message %s', (message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

it('redacts the message in the stack and keeps the frames', () => {
  const frame = '\n    at loadForecast (address at index.android.bundle:1:482113)';
  const error = Object.assign(new TypeError(TOKEN), { stack: `TypeError: ${TOKEN}${frame}` });

  expect(redactError(error).stack).toBe(`TypeError: [token]${frame}`);
});

it('drops the cause and custom properties', () => {
  const error = Object.assign(new Error('Failed', { cause: TOKEN }), { token: TOKEN });

  const { cause, token } = redactError(error);

  expect([cause, token]).toEqual([undefined, undefined]);
});

it('redacts a thrown string', () => {
  expect(redactError('grower@example.com').message).toBe('[email]');
});
