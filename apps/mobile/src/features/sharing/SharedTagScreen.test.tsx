import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press';
import { renderComponent } from '../../../test/renderComponent';
import { signInNewUser } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';
import { SharedTagScreen } from './SharedTagScreen';

const server = setUpTestServer();

describe('a tag of two teams that is opened from Studio', () => {
  let studioMember;
  let tagId;

  beforeEach(async () => {
    const { user, device } = await signInNewUser(server);
    const owner = await server.createUser();
    studioMember = await server.createUser();
    const family = await server.createTeam(owner, [user], 'Family');
    const studio = await server.createTeam(owner, [user, studioMember], 'Studio');
    await server.saveNote(owner, 'Plan', { tags: ['trip'] });
    await server.shareTag(owner, 'trip', { mode: 'team', teamId: family.id });
    ({ tagId } = await server.shareTag(owner, 'trip', { mode: 'team', teamId: studio.id }));
    await server.saveNote(user, 'Sketch');

    const route = { key: 'sharedTag', name: 'SharedTag', params: { tagId, teamId: studio.id } };
    await renderComponent(<SharedTagScreen route={route} />, device);
    await pressButton('Add your cards');
  });

  async function addSketch() {
    await pressButton('Add Sketch');
    await screen.findByText('Added');
  }

  it('shows an added card to Studio', async () => {
    await addSketch();

    expect(await server.listSharedItems(studioMember, tagId)).toMatchObject([{ title: 'Sketch' }, { title: 'Plan' }]);
  });

  it('still offers a card to Family after it is added for Studio', async () => {
    await addSketch();

    await pressButton('Family');

    expect(await screen.findByRole('button', { name: 'Add Sketch' })).toBeOnTheScreen();
  });

  it('does not show Studio a card that is added for Family', async () => {
    await pressButton('Family');

    await addSketch();

    expect(await server.listSharedItems(studioMember, tagId)).toMatchObject([{ title: 'Plan' }]);
  });
});
