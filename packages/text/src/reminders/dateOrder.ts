import type { ParseContext } from '../parseContext.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

const UNITED_STATES_ZONES = `US Adak Anchorage Atka Boise Chicago Denver Detroit Fort_Wayne Honolulu Indiana Indianapolis
  Juneau Kentucky Knox_IN Los_Angeles Louisville Menominee Metlakatla New_York Nome North_Dakota Phoenix Shiprock Sitka
  Yakutat Guam Pago_Pago Puerto_Rico Saipan St_Thomas Virgin`;
const CANADA_ZONES = `Canada Atikokan Blanc-Sablon Cambridge_Bay Coral_Harbour Creston Dawson Dawson_Creek Edmonton
  Fort_Nelson Glace_Bay Goose_Bay Halifax Inuvik Iqaluit Moncton Montreal Nipigon Pangnirtung Rainy_River Rankin_Inlet
  Regina Resolute St_Johns Swift_Current Thunder_Bay Toronto Vancouver Whitehorse Winnipeg Yellowknife`;
const PHILIPPINES_ZONES = 'Manila';

/** Each is one segment of a time zone's name: "Chicago" of "America/Chicago", "US" of "US/Pacific". */
const MONTH_FIRST_ZONE_SEGMENTS = new Set(
  [UNITED_STATES_ZONES, CANADA_ZONES, PHILIPPINES_ZONES].flatMap((zones) => zones.split(/\s+/)),
);

/** 3/4 is March 4 to English speakers in the United States, Canada and the Philippines, and 3 April to other users. */
export function getDateOrder({ locale, timezone }: ParseContext): DateOrder {
  const isMonthFirstZone = timezone.split('/').some((segment) => MONTH_FIRST_ZONE_SEGMENTS.has(segment));
  return locale === 'en' && isMonthFirstZone ? 'monthFirst' : 'dayFirst';
}
