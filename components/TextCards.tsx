import type { ReactElement } from 'react';

import { Card, Column, Text } from './ui';

type Props = { sections: readonly { heading: string; body: string }[] };

/** Reading matter, with a card for each heading. */
export function TextCards({ sections }: Props): ReactElement {
  return (
    <Column>
      {sections.map(({ heading, body }) => (
        <Card key={heading} gap="xs">
          <Text role="heading" variant="subheading">
            {heading}
          </Text>
          <Text tone="muted" selectable>
            {body}
          </Text>
        </Card>
      ))}
    </Column>
  );
}
