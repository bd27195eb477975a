import { waitFor } from '@testing-library/react-native';
import type { TestUser } from '../../server/test/testClient';
import type { TestServer } from './testServer';

export function getTitles(items: { title: string }[]) {
  return items.map((item) => item.title);
}

/** Fails unless the library of `user` on `server` comes to match `expectedItems`. */
export function waitForServerItems(server: TestServer, user: TestUser, expectedItems: object[]) {
  return waitFor(async () => expect(await server.listItems(user)).toMatchObject(expectedItems));
}
