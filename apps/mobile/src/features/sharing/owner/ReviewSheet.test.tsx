import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press';
import { renderComponent } from '../../../../test/renderComponent';
import { signInNewUser } from '../../../../test/signedInDevice';
import { setUpTestServer } from '../../../../test/testServer';
import { ReviewSheet } from './ReviewSheet';

const server = setUpTestServer();

it('leaves out a rejected card before its rejection has synced', async () => {
  const { user, device } = await signInNewUser(server);
  await server.saveNote(user, 'Soup', { tags: ['recipe'] });
  await server.shareTag(user, 'recipe', { mode: 'link' });
  for (const note of ['Bread', 'Pie', 'Diary']) {
    const item = await server.saveNote(user, note);
    await server.addAutomaticTag(user, item.id, 'recipe');
  }
  const tag = await server.getTag(user, 'recipe');
  await renderComponent(<ReviewSheet tag={tag} isVisible onClose={jest.fn()} />, device);
  await screen.findByText('Diary');
  act(() => device.controls.setNetworkStatus('offline'));

  await pressButton('Remove the tag from Diary');

  expect(await screen.findByText('Share these 2 cards')).toBeOnTheScreen();
  expect(screen.queryByText('Diary')).toBeNull();
});
