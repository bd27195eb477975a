/** A clock that runs at real speed from any time that a test sets. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setTime(time: Date | string) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime(milliseconds: number) {
      offsetMs += milliseconds;
    },
  };
}
