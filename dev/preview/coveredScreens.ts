/**
 * On a phone a covered screen keeps its layout. In a browser the navigator takes it away, and a
 * list whose rows then measure nothing draws every one of them.
 */
export function keepLayoutOfCoveredScreens(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
