import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { useClassSentences } from '@/app/word-game/useSentences';
import { Button, Header, Loaded, Row, Screen, SearchField } from '@/components/ui';
import { useClass } from '@/contexts/classes';

import { SentenceList } from './SentenceList';

export function SentencesScreen({ navigation }: ScreenProps<'Sentences'>): ReactElement {
  const { t } = useTranslation();
  const { name } = useClass();
  const sentences = useClassSentences();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const count = sentences.data?.length ?? 0;

  return (
    <Screen
      header={
        <Header
          title={t('sentences.title')}
          subtitle={count > 0 ? `${t('sentences.count', { count })} · ${name}` : name}
        />
      }
      footer={
        <Row>
          <Button
            fill
            variant="secondary"
            icon="download-outline"
            label={t('sentences.import')}
            onPress={() => navigation.navigate('SentenceImport')}
          />
          <Button
            fill
            icon="add"
            label={t('sentences.add')}
            onPress={() => navigation.navigate('SentenceEditor', {})}
          />
        </Row>
      }
    >
      {count > 0 && <SearchField label={t('sentences.search')} value={typed} onChange={setTyped} />}
      <Loaded from={sentences}>
        {(all) => <SentenceList sentences={all} search={search} onRefresh={sentences.refetch} />}
      </Loaded>
    </Screen>
  );
}
