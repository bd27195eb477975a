/** "https://www.news.example/long-read" gives "news.example". */
export function getHostName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
