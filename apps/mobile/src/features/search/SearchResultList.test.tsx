import { act, fireEvent, screen } from '@testing-library/react-native';
import { Suspense, use } from 'react';
import { TextInput } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { createSignedInDevice } from '../../../test/signedInDevice';
import { syncWithCacheSize } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { SearchResultList } from './SearchResultList';
import { useSearchCriteria } from './useSearchCriteria';
import { useSearchResults } from './useSearchResults';

const NEVER_RESOLVED = new Promise(() => undefined);

const server = setUpTestServer();

/** Keeps React from committing the deferred render that contains it. */
function UnfinishedRender() {
  use(NEVER_RESOLVED);
  return null;
}

function SlowSearch({ slowQuery }) {
  const { query, changeQuery, criteria } = useSearchCriteria();
  const search = useSearchResults(criteria);

  return (
    <Suspense>
      <TextInput aria-label="Query" value={query} onChangeText={changeQuery} />
      {search.results && <SearchResultList search={search} results={search.results} onOpenItem={jest.fn()} />}
      {criteria.q === slowQuery && <UnfinishedRender />}
    </Suspense>
  );
}

async function typeQuery(query) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Query'), query));
}

it('shows results after a keystroke interrupts the render of a longer list', async () => {
  const user = await server.createUser();
  for (const note of ['Pasta with lemon', 'Pasta with basil', 'Pasta with clams']) {
    await server.saveNote(user, note);
  }
  const device = await createSignedInDevice(server, user);
  await syncWithCacheSize(device, 500);
  device.controls.setNetworkStatus('offline');
  await renderComponent(<SlowSearch slowQuery="pasta" />, device);
  await typeQuery('lemon');
  await screen.findByText('Pasta with lemon');

  await typeQuery('pasta');
  await typeQuery('pasta basil');

  expect(device.monitoring.reportError).not.toHaveBeenCalled();
  expect(await screen.findByText('Pasta with basil')).toBeOnTheScreen();
});
