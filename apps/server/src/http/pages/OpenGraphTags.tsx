import type { VNode } from 'preact';

interface OpenGraphTagsProps {
  siteName: string;
  title: string;
  description: string;
  /** `url` and `imageUrl` are absolute. */
  url: string;
  imageUrl?: string | null;
}

/** The preview that a messenger shows for a link to the page. */
export function OpenGraphTags({ siteName, title, description, url, imageUrl }: OpenGraphTagsProps): VNode {
  return (
    <>
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={siteName} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      {imageUrl && <meta property="og:image" content={imageUrl} />}
    </>
  );
}
