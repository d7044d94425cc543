const realNow = Date.now;

/** Moves the phone's clock on without waiting. Timers and the server's clock are not moved. */
export function passTime(milliseconds: number) {
  const ahead = Date.now() - realNow() + Math.round(milliseconds);
  Date.now = performance.now = () => realNow() + ahead;
}

export function resetClock() {
  Date.now = performance.now = realNow;
}
