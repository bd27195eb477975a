import { createHash } from 'node:crypto';
import type { Locale } from '@save-search/contract';
import { baseStylesheet } from '@save-search/design';
import { getTextDirection, getTranslator, selectLocale } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';
import { fontStylesheet } from './fonts.ts';
import { OpenGraphTags, type LinkPreview } from './OpenGraphTags.tsx';

interface Page {
  locale: Locale;
  title: string;
  linkPreview?: LinkPreview;
  body: ComponentChildren;
  /** `stylesheet` and `script` are inlined without escaping, so they must be constants. */
  stylesheet: string;
  script?: string;
}

function formatHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

function buildContentSecurityPolicy(stylesheet: string, script: string | undefined): string {
  return [
    "default-src 'self'",
    `style-src ${formatHashSource(stylesheet)}`,
    `script-src ${script ? formatHashSource(script) : "'none'"}`,
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function getRequestLocale(request: FastifyRequest): Locale {
  return selectLocale(request.headers['accept-language']?.split(',') ?? []);
}

/** Sends a server-rendered page that is never cached or indexed, and on which only `page.script` can run. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const t = getTranslator(page.locale);
  const stylesheet = fontStylesheet + baseStylesheet + page.stylesheet;
  const html = render(
    <html lang={page.locale} dir={getTextDirection(page.locale)}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{page.title}</title>
        {page.linkPreview && <OpenGraphTags siteName={t('common.appName')} title={page.title} {...page.linkPreview} />}
        <style dangerouslySetInnerHTML={{ __html: stylesheet }} />
      </head>
      <body>
        {page.body}
        {page.script && <script type="module" dangerouslySetInnerHTML={{ __html: page.script }} />}
      </body>
    </html>,
  );
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('content-security-policy', buildContentSecurityPolicy(stylesheet, page.script))
    .send(`<!doctype html>${html}`);
}
