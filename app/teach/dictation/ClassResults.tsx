import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissedWords } from '@/app/dictation/MissedWords';
import { Chips, EmptyState, List, NotLoaded, Scroll } from '@/components/ui';
import type { MissedWord } from '@/domain/dictation/mostMissedWords';
import type { DictationItem } from '@/domain/documents/practice';

import { LearnerResultRow } from './LearnerResultRow';
import { ReportSummary } from './ReportSummary';
import { TranscriptCard } from './TranscriptCard';
import { useClassReport } from './useClassReport';

const VIEWS = ['learners', 'words'] as const;

export function ClassResults({ item }: { item: DictationItem }): ReactElement {
  const { t } = useTranslation();
  const source = useClassReport(item);
  const [view, setView] = useState<(typeof VIEWS)[number]>('learners');
  const choices = VIEWS.map((value) => ({ value, label: t(`dictationEditor.report.${value}`) }));
  const noLearners = (
    <EmptyState
      illustration="learners"
      title={t('dictationEditor.report.noLearners', { level: item.level })}
      hint={t('dictationEditor.report.noLearnersHint')}
    />
  );

  const report = source.data;
  if (!report)
    return (
      <Scroll>
        <TranscriptCard item={item} />
        <NotLoaded from={source} compact />
      </Scroll>
    );

  return (
    <List
      header={
        <>
          <TranscriptCard item={item} />
          {report.learners.length > 0 && (
            <>
              <ReportSummary report={report} />
              <Chips choices={choices} value={view} onChange={setView} />
            </>
          )}
        </>
      }
      items={view === 'learners' ? report.learners : []}
      renderRow={(learner) => <LearnerResultRow itemId={item.id} learner={learner} />}
      empty={view === 'learners' ? noLearners : <ClassWords words={report.missedWords} />}
      onRefresh={source.refetch}
    />
  );
}

function ClassWords({ words }: { words: MissedWord[] }): ReactElement {
  const { t } = useTranslation();
  if (words.length > 0) return <MissedWords words={words} />;
  return (
    <EmptyState
      illustration="dictation"
      title={t('dictation.missed.empty')}
      hint={t('dictationEditor.report.noWordsHint')}
    />
  );
}
