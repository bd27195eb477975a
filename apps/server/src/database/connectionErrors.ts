/** Matches the SQLSTATEs "08006" (connection exception), "57P01" (shutdown) and "53300" (too many connections). */
const CONNECTION_ERROR_CODE = /^(08|57P|53300)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** pg reports a closed socket without a code, as "Connection terminated unexpectedly". */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|is not queryable$/;

export function isLostConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? CONNECTION_ERROR_CODE.test(String(error.code)) || SOCKET_ERROR_CODES.includes(String(error.code))
    : CONNECTION_ERROR_MESSAGE.test(error.message);
}
