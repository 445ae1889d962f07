import { randomUUID } from 'node:crypto';
import { errorSchema, MINUTE_MS } from '@fdm/contract';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  mostlyFitting,
  operationsOf,
  type JsonSchema,
  type Known,
  type Operation,
} from '../support/openapi.ts';
import { setScene, type Scene } from '../support/scene.ts';
import { useServer } from '../support/suite.ts';

const suite = useServer();
let operations: Operation[];
let withBodies: Operation[];
let scene: Scene;

beforeEach(async () => {
  operations = await operationsOf(suite.server);
  withBodies = operations.filter(({ body }) => body);
  scene = await setScene(suite.company);
});

type Case = [Operation, Parameters<Scene['send']>[1], cause: string];

async function expectNamed(status: number, cases: Case[]): Promise<void> {
  expect(cases.length).toBeGreaterThan(0);
  const before = await suite.server.dump();
  for (const [operation, changes, cause] of cases) {
    const response = await scene.send(operation, changes);
    const { message } = errorSchema.parse(await response.json());
    const { name } = operation;
    expect({ name, status: response.status, message }).toEqual({
      ...{ name, status },
      message: expect.stringContaining(cause),
    });
  }
  expect(await suite.server.dump()).toBe(before);
}

/** Each described field of a body, with the good body changed to hold another value there. */
function fieldsOf(
  schema: JsonSchema,
  good: unknown,
): { path: string; schema: JsonSchema; holding(value: unknown): unknown }[] {
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(children).flatMap(([key, child]) => {
    const holding = (value: unknown) => (schema.items ? [value] : { ...(good as object), [key]: value });
    const inner = fieldsOf(child, (good as Record<string, unknown> | undefined)?.[key]).map((field) => ({
      ...field,
      path: `${key}.${field.path}`,
      holding: (value: unknown) => holding(field.holding(value)),
    }));
    return child.type || child.anyOf ? [{ path: key, schema: child, holding }, ...inner] : [];
  });
}

function everyField(valuesFor: (schema: JsonSchema, path: string) => unknown[]): Case[] {
  return withBodies.flatMap((operation) =>
    fieldsOf(operation.body!, scene.bodies[operation.name as keyof Scene['bodies']]).flatMap(
      ({ path, schema, holding }) =>
        valuesFor(schema, path).map((value): Case => [operation, { body: holding(value) }, `${path}: `]),
    ),
  );
}

describe('every route names the cause of, and changes nothing for,', () => {
  test('malformed JSON', async () => {
    const texts = ['{"a":', "{'a': 1}", '{} {}', '{"__proto__": {"role": "fleet_manager"}}'];
    await expectNamed(
      400,
      withBodies.flatMap((operation) => texts.map((text): Case => [operation, { text }, 'JSON'])),
    );
  });

  test('a body that is no object', async () => {
    await expectNamed(
      400,
      withBodies.flatMap((operation) =>
        [null, [], 7, 'text'].map((body): Case => [operation, { body }, 'expected object']),
      ),
    );
  });

  test('a body that is not sent as JSON', async () => {
    const types = ['text/plain', 'application/x-www-form-urlencoded', 'nonsense'];
    await expectNamed(
      415,
      withBodies.flatMap((operation) =>
        types.map((type): Case => [operation, { headers: { 'content-type': type } }, 'application/json']),
      ),
    );
  });

  test('a field of the wrong type', async () => {
    await expectNamed(
      400,
      everyField(({ type }) => (type === 'string' ? [7, {}] : ['7'])),
    );
  });

  test('a NUL or half a surrogate pair in any text that is stored or looked up', async () => {
    await expectNamed(
      400,
      everyField(({ type }, path) =>
        type === 'string' && !/password/i.test(path) ? ['a\0b', 'a\ud800b'] : [],
      ),
    );
  });

  test('text that is too long', async () => {
    await expectNamed(
      400,
      everyField(({ maxLength }) => (maxLength ? ['1'.repeat(maxLength + 1)] : [])),
    );
  });

  test('a bad id', async () => {
    const ids = ['1', 'undefined', '%00', "'%20OR%201=1", `${randomUUID()}0`];
    const named = operations.filter(({ path }) => path.includes('{id}'));
    await expectNamed(
      400,
      named.flatMap((operation) => [
        ...ids.map((id): Case => [operation, { id }, 'id: Expected a UUID']),
        [operation, { id: '%zz' }, 'not a valid url'] satisfies Case,
        [operation, { id: 'f'.repeat(300) }, 'length'] satisfies Case,
      ]),
    );
  });

  test('a bad query', async () => {
    const forged = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
    const cursors = [['a\0', randomUUID()], [1e300, '1'], [1, '9'.repeat(30)], '9'.repeat(30), null].map(
      forged,
    );
    await expectNamed(
      400,
      operations.flatMap((operation) =>
        Object.keys(operation.query.properties ?? {}).flatMap((name) =>
          [
            '%00',
            `1&${name}=2`,
            ...(name === 'cursor' ? cursors : []),
            ...(name === 'q' ? [] : ['-1', '999999']),
          ].map((value): Case => [operation, { search: `?${name}=${value}` }, `${name}: `]),
        ),
      ),
    );
  });

  test('an oversized body', async () => {
    const limits: Record<string, number> = { uploadFixes: 256 * 1024, uploadInventory: 4 * 1024 * 1024 };
    await expectNamed(
      413,
      withBodies.map((operation): Case => {
        const limit = limits[operation.name] ?? 16 * 1024;
        return [operation, { text: '{}'.padEnd(limit + 1) }, `over ${limit} bytes`];
      }),
    );
  });
});

test('an unknown path or method gets the usual error, and HEAD delivers nothing', async () => {
  const token = scene.tokens.phone;
  for (const [method, path] of [
    ['GET', '/nothing'],
    ['DELETE', `/devices/${scene.phone.id}`],
  ] as const) {
    const response = await suite.server.fetch(path, { method, token });
    expect([response.status, await response.json()]).toMatchObject([404, { error: 'not_found' }]);
  }
  await suite.server.fetch(`/devices/${scene.phone.id}/commands/pending`, { method: 'HEAD', token });
  const { items } = await suite.company.manager.call('listCommands', { id: scene.phone.id });
  expect(items).toMatchObject([{ state: 'queued' }]);
});

test('random requests shaped by the OpenAPI document never give a 500', async () => {
  const { clock } = suite.server;
  const [seed, numRuns] = [Number(process.env.FUZZ_SEED ?? 2027), Number(process.env.FUZZ_RUNS ?? 40)];
  for (const operation of operations) {
    const own = await setScene(await suite.server.addCompany());
    const good: object = own.bodies[operation.name as keyof Scene['bodies']] ?? {};
    const takenAt = fc.integer({ min: -9, max: 9 }).map((minutes) => clock.iso(minutes * MINUTE_MS));
    const fix = fc.record({
      id: fc.uuid(),
      lat: fc.double({ min: -91, max: 91 }),
      accuracyM: fc.double(),
      takenAt,
    });
    const known: Known = {
      ...Object.fromEntries(
        Object.entries(good)
          .filter(([name]) => /email|password|token|lineId|msisdn|code|release/i.test(name))
          .map(([name, value]) => [name, fc.constant(value)]),
      ),
      takenAt,
      fixes: fc.array(fix.map((values) => own.phone.fix(values))),
      confirmLabel: fc.constant(own.phone.line.ownerLabel),
      cursor: fc.constant(''),
      wait: fc.constant(0),
    };
    const request = fc.record({
      query: mostlyFitting(operation.query, known),
      body: operation.body ? mostlyFitting(operation.body, known) : fc.constant(undefined),
    });
    const varies = operation.body || Object.keys(operation.query.properties ?? {}).length > 0;

    let served = 0;
    for (const { query, body } of fc.sample(request, { seed, numRuns: varies ? numRuns : 1 })) {
      const pairs = Object.entries(query ?? {}).map(([name, value]): [string, string] => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]);
      const response = await own.send(operation, { body, search: `?${new URLSearchParams(pairs)}` });
      const reply = await response.text();
      expect(response.status, `${operation.name} ${JSON.stringify({ query, body })}`).toBeLessThan(500);
      if (response.ok) served++;
      else errorSchema.parse(JSON.parse(reply));
    }
    expect(served, `${operation.name} must get past validation`).toBeGreaterThan(0);

    // What was stored must also be readable.
    for (const read of operation.body ? operations.filter(({ method }) => method === 'GET') : []) {
      const response = await own.send(read);
      await response.text();
      expect(response.status, `${read.name} after ${operation.name}`).toBeLessThan(500);
    }
  }
});
