import { unescape } from 'node:querystring';
import type { LinkContent } from './linkContent.ts';

/** Captures "Time+Out+Market" in "/maps/place/Time+Out+Market/@38.70,-9.14,17z". */
const PLACE_SEGMENT = /\/(?:place|search)\/(?!data=)([^/@]+)/;
/** Matches the marker "!3d38.7069!4d-9.1459". The coordinates after "@" are only the viewport. */
const MARKER_COORDINATES = /!3d(-?\d+(?:\.\d+)?)!4d(-?\d+(?:\.\d+)?)/;
/** Matches "38.7069, -9.1459". */
const COORDINATE_PAIR = /^(-?\d+(?:\.\d+)?),\s*(-?\d+(?:\.\d+)?)$/;
const PLACE_PARAMETERS = ['name', 'q', 'query', 'll', 'coordinate', 'address'];
/** Matches all of "place_id:ChIJN1t", which is no name, and the prefix of "loc:38.7069,-9.1459". */
const QUERY_OPERATOR = /^(place_id:.*|loc:)/;

function toCoordinates(match: RegExpExecArray | null | undefined): { lat: number; lng: number } | undefined {
  const lat = Number(match?.[1]);
  const lng = Number(match?.[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** Reads the place from the URL, because the page is a script or a consent form. */
export function parseMapsUrl(url: URL): LinkContent | undefined {
  const placeSegment = unescape(PLACE_SEGMENT.exec(url.pathname)?.[1]?.replaceAll('+', ' ') ?? '');
  const parameterValues = PLACE_PARAMETERS.map((name) => url.searchParams.get(name)?.replace(QUERY_OPERATOR, '') ?? '');
  const values = [placeSegment, ...parameterValues].filter(Boolean);
  const placeName = values.find((value) => !COORDINATE_PAIR.test(value));
  const coordinatePair = values.map((value) => COORDINATE_PAIR.exec(value)).find(Boolean);
  const coordinates = toCoordinates(MARKER_COORDINATES.exec(url.href) ?? coordinatePair);
  const title = placeName ?? (coordinates && `${coordinates.lat}, ${coordinates.lng}`);
  return title ? { title, placeName, ...coordinates } : undefined;
}
