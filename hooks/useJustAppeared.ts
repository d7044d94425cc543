import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** A button that takes another's place rests this long, so a double tap does not land on it. */
export function useJustAppeared(): boolean {
  const [justAppeared, setJustAppeared] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustAppeared(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justAppeared;
}
