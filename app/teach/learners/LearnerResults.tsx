import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, Column, Loaded, Notice, SectionTitle, Text } from '@/components/ui';

import { PracticeRow, StudyRow, WrongWordRow } from './ResultRows';
import { usePracticeResults, useStudyResults, useWrongWords } from './useLearnerResults';

const KINDS = ['study', 'practice', 'words'] as const;
const MOST_WORDS_SHOWN = 30;

type Kind = (typeof KINDS)[number];
type Props = { learnerId: string };

export function LearnerResults({ learnerId }: Props): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<Kind>('study');
  const choices = KINDS.map((value) => ({ value, label: t(`teach.results.${value}.name`) }));
  return (
    <Column gap="sm">
      <SectionTitle title={t('teach.results.title')} />
      <Chips choices={choices} value={kind} onChange={setKind} />
      {kind === 'study' && <StudyResults learnerId={learnerId} />}
      {kind === 'practice' && <PracticeResults learnerId={learnerId} />}
      {kind === 'words' && <WrongWords learnerId={learnerId} />}
    </Column>
  );
}

function StudyResults({ learnerId }: Props): ReactElement {
  return (
    <Loaded compact from={useStudyResults(learnerId)}>
      {(results) => {
        if (results.length === 0) return <NoResults kind="study" />;
        return results.map((result) => <StudyRow key={result.assignment.id} {...result} />);
      }}
    </Loaded>
  );
}

function PracticeResults({ learnerId }: Props): ReactElement {
  return (
    <Loaded compact from={usePracticeResults(learnerId)}>
      {(results) => {
        if (results.length === 0) return <NoResults kind="practice" />;
        return results.map((result) => <PracticeRow key={result.id} result={result} />);
      }}
    </Loaded>
  );
}

function WrongWords({ learnerId }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded compact from={useWrongWords(learnerId)}>
      {(words) => (
        <>
          {words.length === 0 && <NoResults kind="words" />}
          {words.slice(0, MOST_WORDS_SHOWN).map((missed) => (
            <WrongWordRow key={missed.word.id} {...missed} />
          ))}
          {words.length > MOST_WORDS_SHOWN && (
            <Text tone="muted" centered>
              {t('teach.results.more', { count: words.length - MOST_WORDS_SHOWN })}
            </Text>
          )}
        </>
      )}
    </Loaded>
  );
}

function NoResults({ kind }: { kind: Kind }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="muted" icon="file-tray-outline" title={t(`teach.results.${kind}.empty`)} />;
}
