/** Matches the SQLSTATE classes "08006", a connection exception, and "57P01", a shutdown. */
const CONNECTION_ERROR_CODE = /^(08|57P)/;
/** pg reports a closed socket without a code, as "Connection terminated unexpectedly". */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|is not queryable$/;

export function isLostConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? CONNECTION_ERROR_CODE.test(String(error.code))
    : CONNECTION_ERROR_MESSAGE.test(error.message);
}
