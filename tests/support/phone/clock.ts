let aheadMs = 0;

for (const clock of [Date, performance]) {
  const realNow = clock.now.bind(clock);
  clock.now = () => realNow() + aheadMs;
}

/** Moves the phone's clocks on without waiting. Timers and the server's clock are not moved. */
export function passTime(milliseconds: number) {
  aheadMs += Math.round(milliseconds);
}

export function resetClock() {
  aheadMs = 0;
}
