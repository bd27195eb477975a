/** As seconds this is the year 5138, and as milliseconds 1973. */
const MIN_EPOCH_MILLISECONDS = 1e11;
const MIN_EPOCH_MICROSECONDS = 1e14;
const MAX_EPOCH_MICROSECONDS = 1e17;

/** Reads seconds, milliseconds or microseconds since 1970. Returns undefined for a missing, zero or other value. */
export function parseEpochTime(text: string | undefined): Date | undefined {
  const value = Number(text);
  if (Number.isNaN(value) || value <= 0 || value >= MAX_EPOCH_MICROSECONDS) {
    return undefined;
  }
  if (value < MIN_EPOCH_MILLISECONDS) {
    return new Date(value * 1000);
  }
  return new Date(value < MIN_EPOCH_MICROSECONDS ? value : value / 1000);
}
