import type { VNode } from 'preact';

/** What a messenger shows below the title, for a link to a page. `url` and `imageUrl` are absolute. */
export interface LinkPreview {
  description: string;
  url: string;
  imageUrl?: string | null;
}

interface OpenGraphTagsProps extends LinkPreview {
  siteName: string;
  title: string;
}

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
