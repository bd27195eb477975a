/** Pages that name their destination in a query parameter, and redirect by script or after a click. */
const REDIRECTORS = [
  { hostAndPath: /^(l|lm|m|www)\.facebook\.com\/l\.php$/, parameterNames: ['u'] },
  { hostAndPath: /^l\.(instagram|messenger)\.com\//, parameterNames: ['u'] },
  { hostAndPath: /^(www\.)?google\.com\/url$/, parameterNames: ['q', 'url'] },
  { hostAndPath: /^(www\.)?youtube\.com\/redirect$/, parameterNames: ['q'] },
  { hostAndPath: /^consent\.(google|youtube)\.[a-z.]{2,6}\//, parameterNames: ['continue'] },
];

/** Returns the destination of a redirector's URL, and any other URL unchanged. */
export function unwrapUrl(url: URL): URL {
  const redirector = REDIRECTORS.find(({ hostAndPath }) => hostAndPath.test(url.hostname + url.pathname));
  const destinations = (redirector?.parameterNames ?? []).map((name) => URL.parse(url.searchParams.get(name) ?? ''));
  return destinations.find((destination) => ['http:', 'https:'].includes(destination?.protocol ?? '')) ?? url;
}
