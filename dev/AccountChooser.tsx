import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Avatar, ListRow, Sheet } from '@/components/ui';

import { type Account, TEST_ACCOUNTS } from './accounts';

type Choice = Account | null;

const useChooser = create<{ answer?: (choice: Choice) => void }>(() => ({}));

/** Opens the chooser. It gives null when the chooser is dismissed. */
export function chooseAccount(): Promise<Choice> {
  return new Promise((answer) => useChooser.setState({ answer }));
}

/** Stands where Google's own account list appears in production. */
export function AccountChooser(): ReactElement {
  const { answer } = useChooser();

  function close(choice: Choice): void {
    useChooser.setState({ answer: undefined });
    answer?.(choice);
  }

  return (
    <Sheet visible={answer !== undefined} title="Choose a test account" onClose={() => close(null)}>
      {TEST_ACCOUNTS.map((account) => (
        <ListRow
          key={account.id}
          leading={<Avatar name={account.displayName} />}
          title={account.displayName}
          subtitle={`${account.about} · ${account.email}`}
          onPress={() => close(account)}
        />
      ))}
    </Sheet>
  );
}
