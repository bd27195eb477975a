const getRealTime = Date.now;

/** Sets the phone's clock `offsetMs` ahead until the test ends. Timers are unaffected. */
export function advanceDeviceClock(offsetMs: number) {
  Date.now = () => getRealTime() + offsetMs;
}

afterEach(() => {
  Date.now = getRealTime;
});
