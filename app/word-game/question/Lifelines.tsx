import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { type Help, isLifelineUsed, type Round } from '@/domain/word-game/round';

import { useJustAppeared } from '../round/useJustAppeared';

const LIFELINES = [
  { help: 'audience', icon: 'people' },
  { help: 'phone', icon: 'call' },
] as const;

type Props = { round: Round; onAsk: (help: Help) => void };

export function Lifelines({ round, onAsk }: Props): ReactElement {
  const { t } = useTranslation();
  const justAppeared = useJustAppeared();
  return (
    <Row>
      {LIFELINES.map(({ help, icon }) => (
        <Button
          key={help}
          fill
          variant="secondary"
          icon={icon}
          label={t(`wordGame.lifelines.${help}`)}
          disabled={justAppeared || isLifelineUsed(round, help)}
          onPress={() => onAsk(help)}
        />
      ))}
    </Row>
  );
}
