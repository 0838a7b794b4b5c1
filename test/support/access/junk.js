import fc from 'fast-check';

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u202e', '\r\n', '💥'.repeat(30), 'İß'],
  ...['__proto__', 'constructor', 'toString', 'null', 'undefined', 'NaN', '[object Object]'],
  ...["'", '"', '\\', '\\u0000', '%', '%00', '%zz', '$1', '?', '{a,b}', '../..', '<b>'],
  ...['-1', '0', '1.5', '1e21', '1e400', '0x10', '2147483648', '9007199254740991', '٤٢'],
  ...['x'.repeat(101), '9'.repeat(400), ' '.repeat(2500), 'a@'.repeat(1000)],
];

const ODD_DATES = [
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
  ...['1900-01-01T00:00:00Z', '8999-12-31T23:59:59.999Z', '1969-12-31T23:59:59.999999999Z'],
  ...['2026-02-30T00:00:00Z', '2026-03-05T24:00:00Z', '2016-12-31T23:59:60Z', '2026-03-05T20:00Z'],
  ...['+275760-09-13T00:00:00Z', '2026-03-05', '2026-03-05T20:00:00', 'Invalid Date', '24:00'],
];

const ODD_IDS = [
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['00000000-0000-0000-0000-00000000000\0', '0'.repeat(32), '000000000000.999999999999999'],
];

const ODD_NUMBERS = [0, -0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e21, 1e308, -1e308];

const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);

// Parsed, so that `__proto__` is a key like any other.
const ODD_SHAPES = [
  ...[undefined, null, true, false, [], {}, [null], [[]], ['\0'], ['\ud800'], nested(40)],
  ...[{ length: 1e9 }, { toString: 1, valueOf: 1 }, Array(1500).fill(''), 'x'.repeat(70_000)],
  JSON.parse('{"__proto__":{"polluted":true},"constructor":{"prototype":{"polluted":true}}}'),
];

/** Keys that the sample inputs leave out, or that no input should have. */
const STRAY_KEYS = [
  ...['__proto__', 'constructor', 'toString', '', '\0', 'id', 'userId', 'status'],
  ...['deletedAt', 'timezone', 'stamps', 'endedAt', 'conflictOf', 'currency', 'dailyCost'],
  ...['reminderTime', 'substanceKinds', 'contactPhone', 'tags', 'title', 'notes', 'why'],
];

const oneOf = (values) => fc.constantFrom(...values);
const oddText = fc.oneof(oneOf(ODD_TEXT), oneOf([...ODD_DATES, ...ODD_IDS]));
const oddValue = fc.oneof(oddText, oneOf(ODD_NUMBERS), oneOf(ODD_SHAPES), fc.jsonValue());

/** Most junk of the wrong kind stops at the first check, so much of it is of the right kind. */
function junkLike(value) {
  if (typeof value === 'number') return fc.oneof(oneOf(ODD_NUMBERS), oddValue);
  if (typeof value !== 'string') return oddValue;
  if (/^\d{4}-\d\d-\d\dT.*Z$/.test(value)) return fc.oneof(oneOf(ODD_DATES), oddValue);
  if (/^[\da-f-]{36}$/.test(value)) return fc.oneof(oneOf(ODD_IDS), oddValue);
  const spliced = oneOf(ODD_TEXT.slice(0, 10)).map((odd) => value.replace(/^.?/, `$&${odd}`));
  return fc.oneof(spliced, oddText, oddValue);
}

const withKey = (value, key, part) =>
  Array.isArray(value) ? value.with(key, part) : { ...value, [key]: part };

/** Every way to spoil one place in a value, each as an arbitrary of the whole value. */
function mutationsOf(value) {
  if (typeof value !== 'object' || value === null) return [junkLike(value)];
  const inside = Object.entries(value).flatMap(([key, part]) =>
    mutationsOf(part).map((parts) => parts.map((junk) => withKey(value, key, junk))),
  );
  const stray = fc
    .tuple(oneOf(STRAY_KEYS), oddValue)
    .map(([key, junk]) => withKey(value, key, junk));
  return [oddValue, ...(Array.isArray(value) ? [] : [stray, stray]), ...inside];
}

const ODD_HEADERS = {
  'content-type': [
    ...['', 'text/plain', 'application/json; charset=utf-16', 'APPLICATION/JSON', ';;', 'a/b/c'],
    ...['multipart/form-data', 'application/x-www-form-urlencoded', '__proto__', '*/*'],
  ],
  authorization: ['', 'Bearer', 'Bearer a b', 'Basic Og==', `Bearer ${'é'.repeat(56)}`],
  'accept-encoding': ['gzip', 'br;q=x', '*;q=0', 'identity;q=0', ',,', '__proto__'],
  'content-encoding': ['gzip', 'nonsense'],
  accept: ['', 'text/html', ';q='],
  range: ['bytes=9999-', 'bytes=5-1', 'pages=1'],
  'if-match': ['"other"', '*'],
  'if-modified-since': ['never'],
  'if-unmodified-since': ['Thu, 01 Jan 1970 00:00:00 GMT'],
  'accept-version': ['9.9.9'],
  cookie: ['=;=;%'],
};

const oddHeader = oneOf(
  Object.entries(ODD_HEADERS).flatMap(([name, values]) => values.map((text) => ({ [name]: text }))),
);

const oddBytes = fc.oneof(
  fc.uint8Array({ minLength: 1 }).map(Buffer.from),
  oneOf(['{', '"', '[1,]', '1e999', '\ufeff{}', '{"a":1}{}', '['.repeat(5000)]).map(Buffer.from),
  fc.constant(Buffer.from([0x22, 0xff, 0xfe, 0x22])),
);

/** `each` samples of every arbitrary, the same ones for the same seed. */
const sampleEach = (arbitraries, seed, each) =>
  arbitraries.flatMap((arbitrary, index) =>
    fc.sample(arbitrary, { seed: seed + index, numRuns: each }),
  );

/** Copies of a valid `{ params, query, body, headers }`, each spoiled in one place. */
export function junkRequests(input, { hasBody, seed, each }) {
  const { params = {}, query = {}, body, headers } = input;
  const inAddress = (part, values, junk) =>
    Object.keys(values).map((name) =>
      junk.map((text) => ({ [part]: { ...values, [name]: text } })),
    );
  const changes = [
    ...inAddress('params', params, oddText),
    ...inAddress('params', params, oneOf(ODD_IDS)),
    ...inAddress('query', query, oddText),
    ...inAddress('query', query, oneOf(ODD_NUMBERS)),
    fc.tuple(oneOf([...STRAY_KEYS, ...Object.keys(query)]), oddText).map(([name, text]) => ({
      query: { ...query, [name]: [text, '1'] },
    })),
    oddHeader.map((header) => ({ headers: { ...headers, ...header } })),
    ...(hasBody ? [...mutationsOf(body), oddBytes] : []).map((junk) =>
      junk.map((body) => ({ body })),
    ),
  ];
  return sampleEach(changes, seed, each).map((change) => ({ ...input, ...change }));
}

/** Argument lists for a socket event whose valid payload is `body`. */
export function junkArguments(body, { seed, each }) {
  const binary = fc.tuple(oneOf(Object.keys(body)), oddBytes);
  const lists = [
    ...mutationsOf(body).map((junk) => junk.map((payload) => [payload])),
    binary.map(([key, bytes]) => [{ ...body, [key]: bytes }]),
    fc.array(fc.oneof(oddValue, oddBytes), { maxLength: 3 }),
  ];
  return sampleEach(lists, seed, each);
}

export const junkValues = (seed, count) => sampleEach([oddValue], seed, count);
