import { createContext } from 'preact';

/** Opens a URL in the chat, in the preview or in a new tab. */
export const OpenUrlContext = createContext((url: string): void => {
  throw new Error(`OpenUrlContext has no provider to open ${url}`);
});

export function isAppLink(url: string, patterns: string[]): boolean {
  const baseUrl = url.replace(/[?#].*/, '');
  return patterns.some((pattern) =>
    pattern.endsWith('*') ? baseUrl.startsWith(pattern.slice(0, -1)) : baseUrl === pattern,
  );
}
