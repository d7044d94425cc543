import type { ReactElement } from 'react';

import { Badge, Icon, ListRow, Tappable } from '@/components/ui';
import type { User } from '@/domain/documents/people';

type Props = { learner: User; ticked: boolean; onChange: (ticked: boolean) => void };

export function UnlinkedRow({ learner, ticked, onChange }: Props): ReactElement {
  return (
    <Tappable role="checkbox" aria-checked={ticked} onPress={() => onChange(!ticked)}>
      <ListRow
        title={learner.displayName}
        subtitle={learner.email}
        leading={
          <Icon
            name={ticked ? 'checkbox' : 'square-outline'}
            tone={ticked ? 'accent' : 'muted'}
            size={24}
          />
        }
        trailing={<Badge label={learner.level} tone="accent" />}
      />
    </Tappable>
  );
}
