import { z } from 'zod';
import { compileSerializer } from './compileSerializer.ts';

const schema = z.object({ items: z.array(z.object({ title: z.string() })) });
const serializeResponse = compileSerializer({ schema, method: 'GET', url: '/items' });

it('drops the keys that the schema does not declare', () => {
  expect(serializeResponse({ items: [{ title: 'Stamps', note: 'Private' }] })).toBe('{"items":[{"title":"Stamps"}]}');
});

it('throws for a response that does not match the schema', () => {
  expect(() => serializeResponse({ items: [{ title: null }] })).toThrow('expected string');
});
