/** Multiplies first: 23 / 40 * 100 is 57.4999… in floating point, and would round down. */
export function percentOf(part: number, whole: number): number {
  return whole > 0 ? Math.round((part * 100) / whole) : 0;
}
