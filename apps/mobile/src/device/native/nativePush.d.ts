import type { Push } from '../push';

/** Metro selects `nativePush.ios.ts` or `nativePush.android.ts`, which keeps Firebase out of the iOS bundle. */
export function createNativePush(): Push;
