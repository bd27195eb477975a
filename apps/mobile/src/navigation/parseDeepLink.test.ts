import { parseDeepLink } from './parseDeepLink';

const ITEM_ID = '3f0c1d52-7a47-4b0e-9d55-0a6f1c2b3d4e';
const TAG_ID = '8b1e6f20-53c9-4d7a-a4e2-91c07d5b6f38';

describe.each(['https://save.example/', 'savesearch://', 'savesearch:///'])('with the prefix %s', (prefix) => {
  it.each([
    ['sign-in#token=a-b_C', { name: 'SignInLink', params: { token: 'a-b_C' } }],
    ['join/Zr81kQw', { name: 'JoinTeam', params: { inviteToken: 'Zr81kQw' } }],
    ['join/Zr81kQw/?utm_source=chat', { name: 'JoinTeam', params: { inviteToken: 'Zr81kQw' } }],
    [`items/${ITEM_ID}`, { name: 'ItemDetail', params: { itemId: ITEM_ID } }],
    [`shared/${TAG_ID}`, { name: 'SharedTag', params: { tagId: TAG_ID } }],
    ['library', { name: 'Main', params: { screen: 'Library', params: {} } }],
    ['upgrade', { name: 'Upgrade' }],
    ['checkout/return?session_id=1', { name: 'Upgrade', params: { isCheckoutReturn: true } }],
  ])('parses %s', (path, expected) => {
    expect(parseDeepLink(prefix + path)).toEqual(expected);
  });

  it.each(['', 'sign-in', 'sign-in#token=', 'join/', 'items/..', 'checkout', 'p/x7Kq2mB9fL'])(
    'ignores "%s"',
    (path) => {
      expect(parseDeepLink(prefix + path)).toBeNull();
    },
  );
});

it.each(['not a url', 'otherapp://upgrade'])('ignores "%s"', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
