import { create } from 'zustand';

export type Toast = { text: string; tone: 'right' | 'wrong' | 'reward' };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast['tone'] = 'right'): void {
  useToast.setState({ toast: { text, tone } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
