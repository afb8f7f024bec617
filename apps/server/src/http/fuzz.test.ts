import { endpoints, type Endpoint, type Schema } from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { byId, PASSWORD, picture } from '../../test/parents';
import { startWorld } from '../../test/world';

const CALLS = Number(process.env.FUZZ_CALLS ?? 2000);
const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const CALLS_PER_SCENE = 200;

const world = await startWorld();
const photo = await picture();

interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  pattern?: string;
  format?: string;
  minimum?: number;
  maximum?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

const awkward = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud83d',
    '%',
    '\\',
    `'"`,
    '{{#a}}',
    '../..',
    '<b>',
    'a & (b:*',
    '\r\nBcc: x',
  ),
  fc.constantFrom(
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    1e308,
    [],
    {},
    '0000-00-00',
    '9999-12-31T23:59:59Z',
  ),
  fc.constantFrom('x'.repeat(5000), JSON.parse('['.repeat(2000) + ']'.repeat(2000))),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Mostly what the schema asks for, so that calls get past validation, and sometimes anything. */
function valuesOf(
  schema: JsonSchema,
  known: Record<string, unknown[]>,
  name = '',
): fc.Arbitrary<unknown> {
  const type = [schema.type].flat()[0];
  const fitting = (() => {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (known[name]) return fc.constantFrom(...known[name]);
    if (schema.format === 'date-time') {
      return fc
        .integer({ min: -100, max: 1000 })
        .map((hours) => new Date(Date.now() + hours * 3.6e6));
    }
    if (schema.pattern?.includes('{12}'))
      return fc.oneof(fc.uuid(), fc.constantFrom(...known.anyId));
    if (type === 'boolean') return fc.boolean();
    if (type === 'integer' || type === 'number') {
      return fc.oneof(fc.nat(12), fc.constantFrom(schema.minimum, schema.maximum));
    }
    if (type === 'array') return fc.array(valuesOf(schema.items ?? {}, known), { maxLength: 3 });
    if (type !== 'object')
      return fc.oneof(fc.lorem(), fc.string({ unit: 'grapheme', minLength: 3 }));
    const fields = Object.entries(schema.properties ?? {});
    return fc.record(
      Object.fromEntries(fields.map(([key, field]) => [key, valuesOf(field, known, key)])),
      {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      },
    );
  })();
  return fc.oneof({ arbitrary: fitting, weight: 9 }, { arbitrary: awkward, weight: 1 });
}

async function stage() {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const items = [await priya.list(), await priya.list('Coat 2-3y'), await sam.list()];
  const requests = [await sam.request(items[0], 'Hi'), await priya.request(items[2])];
  await priya.api.chooseRequest(byId(requests[0]));
  const ids: Record<string, string[]> = {
    items: items.map(({ id }) => id),
    requests: requests.map(({ id }) => id),
    conversations: requests.map(({ conversation_id }) => conversation_id),
    users: [priya.id, sam.id],
  };
  const districts = ['LS6', ' m1 1aa', 'IV27'];
  const known = {
    anyId: Object.values(ids).flat(),
    email: [priya.email, 'new@example.com'],
    password: [PASSWORD],
    district_code: districts,
    from_district: districts,
    photo_paths: items.map(({ photo_paths }) => photo_paths),
    cursor: [(await priya.api.listMyItems({ query: { limit: 1 } })).next_cursor, '', ''],
    '*': items[0].photo_paths,
  };
  return { tokens: [priya.token, sam.token], ids, known };
}

const inAddress = (value: unknown) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value ?? '')).toWellFormed().slice(0, 3000),
  );

function callsTo(endpoint: Endpoint, { tokens, ids, known }: Awaited<ReturnType<typeof stage>>) {
  const part = (schema: Schema<object> | undefined, extra = {}) =>
    schema
      ? valuesOf(schema.joi['~standard'].jsonSchema.input({ target: 'draft-2020-12' }), {
          ...known,
          ...extra,
        })
      : fc.constant(undefined);
  return fc.record({
    token: fc.constantFrom(...tokens),
    params: part(endpoint.params, { id: ids[endpoint.path.split('/')[1]] }),
    query: part(endpoint.query),
    body: part(endpoint.body),
    pictureLength: fc.oneof(fc.constant(photo.bytes.length), fc.nat(photo.bytes.length)),
  });
}

test(
  `${CALLS} calls made from the schemas never get a 500`,
  { timeout: 60_000 + CALLS * 100 },
  async () => {
    const all = Object.values<Endpoint>(endpoints);
    // These end the scene's sessions, so they go last in it.
    const isFinal = ({ method, path }: Endpoint) =>
      /signout/.test(path) || `${method} ${path}` === 'DELETE /me';
    const statuses: number[] = [];

    while (statuses.length < CALLS) {
      const scene = await stage();
      const seed = SEED + statuses.length;
      const [picks] = await fc.sample(
        fc.array(fc.constantFrom(...all.filter((endpoint) => !isFinal(endpoint))), {
          minLength: CALLS_PER_SCENE,
          maxLength: CALLS_PER_SCENE,
        }),
        { seed, numRuns: 1, unbiased: true },
      );
      for (const endpoint of [...picks, ...all.filter(isFinal).reverse()]) {
        const [call] = await fc.sample(callsTo(endpoint, scene), {
          seed: SEED + statuses.length,
          numRuns: 1,
          unbiased: true,
        });
        const path = endpoint.path.replace(/:(\w+)|\*/g, (star, name) =>
          inAddress(Object(call.params)[name ?? star]),
        );
        const query = Object.entries(Object(call.query))
          .slice(0, 20)
          .map((pair) => pair.map(inAddress).join('='));
        const response = await fetch(`${world.url}${path}?${query.join('&')}`, {
          method: endpoint.method,
          redirect: 'manual',
          headers: {
            authorization: `Bearer ${call.token}`,
            'content-type': endpoint.upload ? photo.type : 'application/json',
          },
          body: endpoint.upload
            ? photo.bytes.subarray(0, call.pictureLength)
            : JSON.stringify(call.body),
        });
        const answer = await response.text();
        const summary = `${endpoint.method} ${path} ${JSON.stringify(call).slice(0, 1000)}`;
        expect(response.status, summary).not.toBe(500);
        expect(answer, summary).not.toContain('"limited":true');
        statuses.push(response.status);
      }
    }
    // A fuzz that is refused at the door proves little.
    expect(statuses.filter((status) => status < 300).length).toBeGreaterThan(CALLS / 4);
  },
);
