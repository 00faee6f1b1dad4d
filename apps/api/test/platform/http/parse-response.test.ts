import 'reflect-metadata';
import { expect, it } from 'vitest';
import * as z from 'zod';
import { ParseResponse } from '#platform/http/parse-response.decorator';

const doorListSchema = z.object({ items: z.array(z.object({ name: z.string() })) });

function decorateHandler(handler: () => unknown) {
  const descriptor = { value: handler };
  ParseResponse(doorListSchema)({}, handler.name, descriptor);
  return descriptor.value;
}

it('strips undeclared fields at every depth', async () => {
  const listDoors = () => ({ items: [{ name: 'Lobby', tokenHash: 'secret' }], rowCount: 1 });

  const response = await decorateHandler(listDoors)();

  expect(response).toEqual({ items: [{ name: 'Lobby' }] });
});

it('rejects a result that does not match the schema', async () => {
  const listDoors = () => ({ items: [{ name: { tokenHash: 'secret' } }] });

  const response = decorateHandler(listDoors)();

  await expect(response).rejects.toThrow('expected string');
});

it('keeps the metadata of an earlier decorator', () => {
  const listDoors = () => ({ items: [] });
  Reflect.defineMetadata('principalKind', 'manager', listDoors);

  const handler = decorateHandler(listDoors);

  expect(Reflect.getMetadata('principalKind', handler)).toBe('manager');
});

it('keeps the function name, which becomes the OpenAPI operation id', () => {
  const listDoors = () => ({ items: [] });

  const handler = decorateHandler(listDoors);

  expect(handler.name).toBe('listDoors');
});
