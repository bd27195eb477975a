/** Returns the time that a client reports, or `now` if it reports none or a future one. */
export function clampClientTime(clientTime: string | undefined, now: Date): Date {
  return clientTime && new Date(clientTime) < now ? new Date(clientTime) : now;
}
