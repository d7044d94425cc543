import type { ReactElement, ReactNode } from 'react';

import type { User } from '@/domain/documents/people';

import { Avatar, Card, Column, Row, Text } from './ui';

type Props = {
  person: Pick<User, 'displayName' | 'email'>;
  /** Badges, under the name. */
  children: ReactNode;
  trailing?: ReactNode;
};

export function PersonCard({ person, children, trailing }: Props): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={person.displayName} large />
        <Column gap="none" fill>
          <Text variant="heading" numberOfLines={3} adjustsFontSizeToFit>
            {person.displayName}
          </Text>
          <Text variant="caption" tone="muted" selectable>
            {person.email}
          </Text>
        </Column>
        {trailing}
      </Row>
      <Row wrap>{children}</Row>
    </Card>
  );
}
