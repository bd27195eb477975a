import * as foundation from './001-foundation.ts';
import * as accounts from './002-accounts.ts';
import * as items from './003-items.ts';
import * as search from './004-search.ts';
import * as sync from './005-sync.ts';
import * as messenger from './006-messenger.ts';
import * as processing from './007-processing.ts';
import * as notifications from './008-notifications.ts';
import * as billing from './009-billing.ts';
import * as reminders from './010-reminders.ts';
import * as receipts from './011-receipts.ts';
import * as teams from './012-teams.ts';
import * as sharing from './013-sharing.ts';
import * as imports from './014-imports.ts';
import * as desktop from './015-desktop.ts';
import * as bulkIndexing from './016-bulk-indexing.ts';
import * as references from './017-references.ts';
import * as noteTitles from './018-note-titles.ts';
import * as legacyQueryKeys from './019-legacy-query-keys.ts';
import * as noteAppends from './020-note-appends.ts';

/** Migrations run in the order of their names, and only forward. */
export const migrations = {
  '001-foundation': foundation,
  '002-accounts': accounts,
  '003-items': items,
  '004-search': search,
  '005-sync': sync,
  '006-messenger': messenger,
  '007-processing': processing,
  '008-notifications': notifications,
  '009-billing': billing,
  '010-reminders': reminders,
  '011-receipts': receipts,
  '012-teams': teams,
  '013-sharing': sharing,
  '014-imports': imports,
  '015-desktop': desktop,
  '016-bulk-indexing': bulkIndexing,
  '017-references': references,
  '018-note-titles': noteTitles,
  '019-legacy-query-keys': legacyQueryKeys,
  '020-note-appends': noteAppends,
};
