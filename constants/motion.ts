/** Reanimated skips these itself when the phone asks for reduced motion. */
export const DURATION = { quick: 180, steady: 280, reveal: 420 } as const;

export const PRESSED = { scale: 0.98, opacity: 0.8 } as const;

export const TOAST_MS = 5000;
