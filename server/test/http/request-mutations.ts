import fc from 'fast-check';

const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\ud83c',
  'x'.repeat(5000),
  "'; select 1; --",
  '<b>&',
  'NaN',
  '-0',
  '1e39',
  '1e-320',
  '๑๒',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '00000000-0000-0000-0000-000000000000',
  '9999999999999_00000000-0000-0000-0000-000000000000',
];
const BAD_NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 2 ** 31, 1e39, -1e308, 5e-324];
const BAD_STRUCTURES = [undefined, null, true, [], {}, [null], [[]], Array(3000).fill({})];

/** Lists the path to every value in `value`, starting with the empty path of `value` itself. */
function listValuePaths(value): string[][] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...children.flatMap(([key, child]) => listValuePaths(child).map((path) => [key, ...path])),
  ];
}

function replaceValue(value, [key, ...otherKeys]: string[], newValue) {
  if (key === undefined) return newValue;
  return Object.assign(structuredClone(value), {
    [key]: replaceValue(value[key], otherKeys, newValue),
  });
}

function replaceParameter(path: string, pathTemplate: string, { parameter, text }) {
  const url = new URL(path, 'http://127.0.0.1');
  if (parameter.in === 'query') {
    url.searchParams.set(parameter.name, text);
  } else {
    const index = pathTemplate
      .split('/')
      .findIndex((segment) => segment.includes(`{${parameter.name}}`));
    url.pathname = url.pathname
      .split('/')
      .with(index, encodeURIComponent(text.toWellFormed()))
      .join('/');
  }
  return url.pathname + url.search;
}

/** Generates copies of a valid request with one bad parameter or one bad value in the body. */
export function createMutationArbitrary({ path, body }, { pathTemplate, operation }) {
  const texts = fc.constantFrom(...BAD_TEXTS, ...BAD_NUMBERS.map(String));
  const arbitraries = operation.parameters.map((parameter) =>
    texts.map((text) => ({
      path: replaceParameter(path, pathTemplate, { parameter, text }),
      body,
    })),
  );

  if (operation.requestBody) {
    const jsonBody = body instanceof FormData ? {} : body;
    const documentedKeys = Object.keys(
      operation.requestBody.content['application/json']?.schema.properties ?? {},
    );
    const values = fc.constantFrom(...BAD_TEXTS, ...BAD_NUMBERS, ...BAD_STRUCTURES);
    for (const valuePath of [...listValuePaths(jsonBody), ...documentedKeys.map((key) => [key])]) {
      arbitraries.push(
        values.map((value) => ({ path, body: replaceValue(jsonBody, valuePath, value) })),
      );
    }
  }
  return arbitraries.length > 0
    ? fc.oneof(...arbitraries)
    : fc.constant({ path: `${path}?unknown=%00` });
}
