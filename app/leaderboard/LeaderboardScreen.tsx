import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, Header, Screen } from '@/components/ui';
import { useClass } from '@/contexts/classes';

import { Ranking } from './Ranking';
import { type Period, PERIODS } from './useLeaderboard';

export function LeaderboardScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('week');
  const choices = PERIODS.map((value) => ({ value, label: t(`leaderboard.${value}.name`) }));
  return (
    <Screen header={<Header title={t('leaderboard.title')} subtitle={useClass().name} />}>
      <Chips choices={choices} value={period} onChange={setPeriod} />
      <Ranking key={period} period={period} />
    </Screen>
  );
}
