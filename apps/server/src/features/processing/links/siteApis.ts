import { deriveTitle } from '@save-search/text';
import { z } from 'zod';
import { parseJson } from '../../../parseJson.ts';
import { limitExtractedText } from '../extractedText.ts';
import type { StepContext } from '../step.ts';
import type { LinkContent } from './linkContent.ts';

const MAX_EMBED_LENGTH = 50_000;
/** Captures "1abc23" in "/r/Cooking/comments/1abc23/lemon_pasta/". */
const REDDIT_POST_PATH = /\/comments\/(\w+)/;

const videoEmbedSchema = z.object({
  title: z.string(),
  author_name: z.string().default(''),
  thumbnail_url: z.string().optional(),
});
const postEmbedSchema = z.object({ author_name: z.string(), html: z.string().max(MAX_EMBED_LENGTH) });
const redditPostSchema = z.object({
  title: z.string(),
  selftext: z.string(),
  preview: z.object({ images: z.array(z.object({ source: z.object({ url: z.string() }) })) }).optional(),
});
/** The first listing holds the post, and the second its comments. */
const redditListingsSchema = z.tuple(
  [z.object({ data: z.object({ children: z.tuple([z.object({ data: redditPostSchema })]) }) })],
  z.unknown(),
);

/** Returns undefined if the API refuses the request or answers with anything other than `schema`. */
async function fetchJson<Value>(
  { services, user }: StepContext,
  url: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const { body } = await services.pageFetcher.fetchPage(url, { locale: user.locale });
  return parseJson(schema, body.toString());
}

function buildEmbedUrl(endpoint: string, url: string): string {
  return `${endpoint}?${new URLSearchParams({ url, format: 'json' })}`;
}

function describeVideo(video: z.infer<typeof videoEmbedSchema>): LinkContent {
  return {
    title: video.title,
    articleText: `${video.title}\n\n${video.author_name}`.trim(),
    imageUrl: video.thumbnail_url,
  };
}

export async function readYouTubeVideo(url: URL, context: StepContext): Promise<LinkContent | undefined> {
  const video = await fetchJson(context, buildEmbedUrl('https://www.youtube.com/oembed', url.href), videoEmbedSchema);
  return video && describeVideo(video);
}

/** The `title` of a TikTok video is its whole caption, and can be empty. */
export async function readTikTokVideo(url: URL, context: StepContext): Promise<LinkContent | undefined> {
  const video = await fetchJson(context, buildEmbedUrl('https://www.tiktok.com/oembed', url.href), videoEmbedSchema);
  return video && { ...describeVideo(video), title: deriveTitle(video.title || video.author_name) };
}

export async function readXPost(url: URL, context: StepContext): Promise<LinkContent | undefined> {
  const embedUrl = buildEmbedUrl('https://publish.twitter.com/oembed', `https://twitter.com${url.pathname}`);
  const post = await fetchJson(context, embedUrl, postEmbedSchema);
  if (!post) {
    return undefined;
  }
  const { DomUtils, parseDocument } = await import('htmlparser2');
  const embed = parseDocument(post.html.replaceAll('<br>', '\n'));
  const text = DomUtils.textContent(DomUtils.getElementsByTagName('p', embed));
  return { title: deriveTitle([post.author_name, text].filter(Boolean).join(': ')), articleText: text || null };
}

export async function readRedditPost(url: URL, context: StepContext): Promise<LinkContent | undefined> {
  const postId = REDDIT_POST_PATH.exec(url.pathname)?.[1];
  if (!postId) {
    return undefined;
  }
  const apiUrl = `https://www.reddit.com/comments/${postId}.json?raw_json=1&limit=1`;
  const post = (await fetchJson(context, apiUrl, redditListingsSchema))?.[0].data.children[0].data;
  return (
    post && {
      title: post.title,
      articleText: limitExtractedText(post.selftext) || null,
      imageUrl: post.preview?.images[0]?.source.url,
    }
  );
}
