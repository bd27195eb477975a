import type { RequestParts } from './endpointTypes';

/** Example: the `:id` of `/api/v1/items/:id`. */
const PATH_PARAMETER = /:(\w+)/g;

export function buildEndpointPath(url: string, { params = {}, query = {} }: RequestParts): string {
  const path = url.replace(PATH_PARAMETER, (_match, name: string) => encodeURIComponent(String(params[name])));
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    for (const element of [value ?? []].flat()) {
      searchParams.append(name, String(element));
    }
  }
  const queryString = searchParams.toString();
  return queryString === '' ? path : `${path}?${queryString}`;
}
