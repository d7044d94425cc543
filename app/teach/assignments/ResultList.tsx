import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectAnswer, MarkedAnswers } from '@/app/assignments/MarkedAnswers';
import { SubmittedBadge } from '@/app/assignments/WorkBadge';
import { WorkRing } from '@/app/assignments/WorkRing';
import {
  Badge,
  Card,
  Column,
  List,
  ListRow,
  Loaded,
  ProgressRing,
  Row,
  Sheet,
  Text,
} from '@/components/ui';
import type { StudyAssignment } from '@/domain/documents/study';
import type { ClassResults, LearnerResult } from '@/domain/study/classResults';

import { NoLearners } from '../learners/NoLearners';
import { StatusBadge } from './StatusBadge';
import { useClassResults } from './useClassAssignments';

export function ResultList({ assignment }: { assignment: StudyAssignment }): ReactElement {
  const { t } = useTranslation();
  const results = useClassResults(assignment);
  const [opened, setOpened] = useState<LearnerResult | null>(null);
  return (
    <>
      <Loaded from={results}>
        {(loaded) => (
          <List
            items={loaded.learners}
            header={<Summary assignment={assignment} results={loaded} />}
            renderRow={(learner) => (
              <LearnerRow learner={learner} onOpen={() => setOpened(learner)} />
            )}
            onRefresh={results.refetch}
            empty={<NoLearners />}
          />
        )}
      </Loaded>
      {opened?.work.submission && (
        <Sheet visible title={opened.name} onClose={() => setOpened(null)}>
          <MarkedAnswers
            assignment={assignment}
            submission={opened.work.submission}
            givenLabel={t('assignmentEditor.results.given')}
            renderKey={({ correct, answer }) => !correct && <CorrectAnswer answer={answer} />}
          />
        </Sheet>
      )}
    </>
  );
}

type SummaryProps = { assignment: StudyAssignment; results: ClassResults };

function Summary({ assignment: { title, status }, results }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const { learners, submitted, late, averagePct } = results;
  const total = learners.length;
  return (
    <Card>
      <Text variant="subheading">{title}</Text>
      <Row gap="lg">
        <ProgressRing
          size="medium"
          fraction={total > 0 ? submitted / total : 0}
          label={`${submitted}/${total}`}
        />
        <Column gap="xs" fill>
          <Text variant="strong">
            {t('assignmentEditor.results.submitted', { submitted, total })}
          </Text>
          {submitted > 0 && (
            <Text tone="muted">{t('assignmentEditor.results.average', { averagePct })}</Text>
          )}
          <Row gap="xs" wrap>
            <StatusBadge status={status} />
            {late > 0 && (
              <Badge
                tone="reward"
                icon="time"
                label={t('assignmentEditor.results.late', { late })}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function LearnerRow({
  learner: { name, work },
  onOpen,
}: {
  learner: LearnerResult;
  onOpen: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { stage, submission } = work;
  const isMarked = stage === 'locked' || stage === 'submitted';
  return (
    <ListRow
      title={name}
      leading={<WorkRing work={work} />}
      onPress={isMarked ? onOpen : undefined}
    >
      {submission?.state === 'submitted' ? (
        <SubmittedBadge late={submission.late} />
      ) : (
        <Badge tone={submission ? 'accent' : 'muted'} label={t(`assignments.stage.${stage}`)} />
      )}
    </ListRow>
  );
}
