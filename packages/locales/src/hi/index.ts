import { addItem } from './addItem.ts';
import { auth } from './auth.ts';
import { billing } from './billing.ts';
import { chat } from './chat.ts';
import { common } from './common.ts';
import { dataExport } from './dataExport.ts';
import { desktop } from './desktop.ts';
import { detail } from './detail.ts';
import { drawer } from './drawer.ts';
import { imports } from './imports.ts';
import { item } from './item.ts';
import { library } from './library.ts';
import { notifications } from './notifications.ts';
import { onboarding } from './onboarding.ts';
import { reader } from './reader.ts';
import { receipts } from './receipts.ts';
import { reminders } from './reminders.ts';
import { search } from './search.ts';
import { settings } from './settings.ts';
import { sharing } from './sharing.ts';
import { sync } from './sync.ts';
import { tags } from './tags.ts';
import { teams } from './teams.ts';
import { templates } from './templates.ts';
import { trash } from './trash.ts';
import { web } from './web.ts';

export const hi = {
  addItem,
  auth,
  billing,
  chat,
  common,
  dataExport,
  desktop,
  detail,
  drawer,
  imports,
  item,
  library,
  notifications,
  onboarding,
  reader,
  receipts,
  reminders,
  search,
  settings,
  sharing,
  sync,
  tags,
  teams,
  templates,
  trash,
  web,
};
