// The paths under `PUBLIC_URL` to which messages, emails and the app link.

export const SIGN_IN_PATH = '/sign-in';
export const LIBRARY_PATH = '/library';
export const UPGRADE_PATH = '/upgrade';
export const CHECKOUT_RETURN_PATH = '/checkout/return';
/** The page that sets up a computer. `#token=<token>` fills in its token field. */
export const DESKTOP_PAGE_PATH = '/desktop';

export function getItemPath(itemId: string): string {
  return `/items/${itemId}`;
}

export function getSharedTagPath(tagId: string): string {
  return `/shared/${tagId}`;
}

export function getInvitePath(inviteToken: string): string {
  return `/join/${inviteToken}`;
}

export function getPublicItemPath(slug: string): string {
  return `/p/${slug}`;
}

export function getPublicTagPath(slug: string): string {
  return `/t/${slug}`;
}
