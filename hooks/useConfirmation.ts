import { create } from 'zustand';

export type Question = { title: string; body: string; action: string; destructive?: boolean };
type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

export const useConfirmation = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

export function declineQuestion(): void {
  useConfirmation.getState().question?.answer(false);
}

/** Do not ask while a sheet is open: iOS shows one at a time. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useConfirmation.setState({ question: null });
      resolve(confirmed);
    }
    useConfirmation.setState({ question: { ...question, answer } });
  });
}
