import { readDevConfig } from './devConfig.ts';

it('uses the port after PORT for the console', () => {
  expect(readDevConfig({ PORT: '4000' }).CONSOLE_PORT).toBe(4001);
});

it('uses the default of an empty variable', () => {
  expect(readDevConfig({ PORT: '' }).PORT).toBe(3000);
});

it('names a DATABASE_URL that is not a URL', () => {
  expect(() => readDevConfig({ DATABASE_URL: 'save_search' })).toThrow('DATABASE_URL: Expected a postgres:// URL');
});

it('refuses one port for both the API and the console', () => {
  expect(() => readDevConfig({ CONSOLE_PORT: '3000' })).toThrow('CONSOLE_PORT: Expected a port other than PORT');
});
