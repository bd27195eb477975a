import { idSchema } from '@save-search/contract';
import type { RootStackParams } from './routes';

type LinkedRouteName = 'SignInLink' | 'JoinTeam' | 'Main' | 'Upgrade' | 'ItemDetail' | 'SharedTag';
type DeepLink = { [Name in LinkedRouteName]: { name: Name; params: RootStackParams[Name] } }[LinkedRouteName];

/** Captures the path and the fragment. Examples: `https://save.example/sign-in#token=x`, `savesearch://join/x?a=b`. */
const APP_URL = /^(?:https?:\/\/[^/?#]+|savesearch:)\/+([^?#]*)[^#]*#?(.*)$/i;

/** Returns the route that `url` opens, or null if it names none. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, path = '', fragment = ''] = APP_URL.exec(url) ?? [];
  const [resource, argument] = path.split('/');

  switch (resource) {
    case 'sign-in': {
      const token = new URLSearchParams(fragment).get('token');
      return token ? { name: 'SignInLink', params: { token } } : null;
    }
    case 'join':
      return argument ? { name: 'JoinTeam', params: { inviteToken: argument } } : null;
    case 'library':
      return { name: 'Main', params: { screen: 'Library', params: {} } };
    case 'items': {
      const { data: itemId } = idSchema.safeParse(argument);
      return itemId ? { name: 'ItemDetail', params: { itemId } } : null;
    }
    case 'shared': {
      const { data: tagId } = idSchema.safeParse(argument);
      return tagId ? { name: 'SharedTag', params: { tagId } } : null;
    }
    case 'upgrade':
      return { name: 'Upgrade', params: undefined };
    case 'checkout':
      return argument === 'return' ? { name: 'Upgrade', params: { isCheckoutReturn: true } } : null;
    default:
      return null;
  }
}
