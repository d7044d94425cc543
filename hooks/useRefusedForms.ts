import { create } from 'zustand';

/** Goes up each time that a form is refused, once its errors are on screen. */
export const useRefusedForms = create(() => 0);

export function scrollToFirstFault(): void {
  useRefusedForms.setState((count) => count + 1);
}
