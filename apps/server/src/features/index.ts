import type { Feature } from '../feature.ts';
import { accountDeletionFeature } from './accountDeletion/feature.ts';
import { accountsFeature } from './accounts/feature.ts';
import { authFeature } from './auth/feature.ts';
import { billingFeature } from './billing/feature.ts';
import { desktopFeature } from './desktop/feature.ts';
import { digestsFeature } from './digests/feature.ts';
import { exportsFeature } from './exports/feature.ts';
import { importsFeature } from './imports/feature.ts';
import { itemsFeature } from './items/feature.ts';
import { messengerFeature } from './messenger/feature.ts';
import { notificationsFeature } from './notifications/feature.ts';
import { processingFeature } from './processing/feature.ts';
import { receiptsFeature } from './receipts/feature.ts';
import { remindersFeature } from './reminders/feature.ts';
import { searchFeature } from './search/feature.ts';
import { sharingFeature } from './sharing/feature.ts';
import { syncFeature } from './sync/feature.ts';
import { taggingFeature } from './tagging/feature.ts';
import { tagsFeature } from './tags/feature.ts';
import { teamsFeature } from './teams/feature.ts';

export const features: Feature[] = [
  accountDeletionFeature,
  accountsFeature,
  authFeature,
  billingFeature,
  desktopFeature,
  digestsFeature,
  exportsFeature,
  importsFeature,
  itemsFeature,
  messengerFeature,
  notificationsFeature,
  processingFeature,
  receiptsFeature,
  remindersFeature,
  searchFeature,
  sharingFeature,
  syncFeature,
  taggingFeature,
  tagsFeature,
  teamsFeature,
];
