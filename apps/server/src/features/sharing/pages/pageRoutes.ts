import { getPublicItemPath, getPublicTagPath, getSharedTagPath, idParamsSchema, idSchema } from '@save-search/contract';
import { z } from 'zod';
import { sendOpenAppPage } from '../../../http/pages/openAppPage.ts';
import { pageRoute } from '../../../http/pages/pageRoute.ts';
import type { App } from '../../../http/types.ts';
import type { Services } from '../../../services.ts';
import { getPublishedItem, getSharedItem, listSharedItems } from '../sharedItems.ts';
import { getPublicTag } from '../sharedTags.ts';
import { sendItemPage } from './itemPage.tsx';
import { sendTagPage } from './tagPage.tsx';

const slugParamsSchema = z.object({ slug: z.string() });

export function registerPageRoutes(app: App, services: Services): void {
  const { database, settings } = services;

  app.route({
    ...pageRoute,
    url: getPublicItemPath(':slug'),
    schema: { hide: true, params: slugParamsSchema },
    async handler({ params: { slug } }, reply) {
      const item = await getPublishedItem(services, slug);
      return sendItemPage(reply, { item, url: settings.publicUrl + getPublicItemPath(slug) });
    },
  });
  app.route({
    ...pageRoute,
    url: getPublicTagPath(':slug'),
    schema: { hide: true, params: slugParamsSchema, querystring: z.object({ cursor: z.string().optional() }) },
    async handler({ params: { slug }, query }, reply) {
      const tag = await getPublicTag(database, slug);
      const page = await listSharedItems(services, { kind: 'tagLink', slug }, query.cursor);
      return sendTagPage(reply, { tag, ...page, url: settings.publicUrl + getPublicTagPath(slug) });
    },
  });
  app.route({
    ...pageRoute,
    url: `${getPublicTagPath(':slug')}/:itemId`,
    schema: { hide: true, params: slugParamsSchema.extend({ itemId: idSchema }) },
    async handler({ params: { slug, itemId } }, reply) {
      const { name } = await getPublicTag(database, slug);
      const item = await getSharedItem(services, { kind: 'tagLink', slug }, itemId);
      const tagUrl = settings.publicUrl + getPublicTagPath(slug);
      return sendItemPage(reply, { item, url: `${tagUrl}/${itemId}`, tag: { name, url: tagUrl } });
    },
  });
  app.route({
    ...pageRoute,
    url: getSharedTagPath(':id'),
    schema: { hide: true, params: idParamsSchema },
    handler: sendOpenAppPage,
  });
}
