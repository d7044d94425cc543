import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressRing, Row, Text } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import type { ClassReport } from '@/domain/dictation/reports';

export function ReportSummary({ report }: { report: ClassReport }): ReactElement {
  const { t } = useTranslation();
  const schoolClass = useClass();
  const { learners, triedCount, averagePct } = report;
  return (
    <Card padding="md">
      <Row gap="md">
        <ProgressRing
          size="medium"
          tone="right"
          fraction={triedCount / learners.length}
          label={`${triedCount}/${learners.length}`}
        />
        <Column gap="none" fill>
          <Text variant="subheading">
            {t('dictationEditor.report.tried', { count: triedCount })}
          </Text>
          <Text tone="muted" numberOfLines={1}>
            {schoolClass.name}
          </Text>
          {triedCount > 0 && (
            <Text variant="caption" tone="muted">
              {t('dictationEditor.report.average', { value: averagePct })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
