/** Example: "%C3%A9". */
const PERCENT_ENCODED_RUN = /(?:%[0-9a-f]{2})+/gi;

function decodeRun(run: string): string {
  try {
    return decodeURIComponent(run);
  } catch {
    return run;
  }
}

/** "/stra%C3%9Fe" gives "/straße". Bytes that are not UTF-8 stay encoded. */
export function decodePercentEncoding(text: string): string {
  return text.replace(PERCENT_ENCODED_RUN, decodeRun);
}
