import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Field, Input, Scroll, Text } from '@/components/ui';
import type { Task } from '@/hooks/useTask';

const EXAMPLE_ROW = '12;Yes, I ___ tea.;like;likes;liking;is;Evet, çayı severim.';

type Props = { pasted: string; onPaste: (text: string) => void; chooseFile: Task<void> };

export function ImportSource({ pasted, onPaste, chooseFile }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroll>
      <Button
        variant="secondary"
        icon="folder-open-outline"
        label={t('sentenceImport.chooseFile')}
        busy={chooseFile.busy}
        onPress={chooseFile.run}
      />
      <Field label={t('sentenceImport.paste')}>
        <Input
          multiline
          label={t('sentenceImport.paste')}
          value={pasted}
          onChangeText={onPaste}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.rows}
        />
      </Field>
      <Card gap="sm">
        <Text variant="strong">{t('sentenceImport.format.title')}</Text>
        <Text variant="caption" tone="muted">
          {t('sentenceImport.format.columns')}
        </Text>
        <Text selectable variant="label" tone="accent">
          {EXAMPLE_ROW}
        </Text>
        <Text variant="caption" tone="muted">
          {t('sentenceImport.format.again')}
        </Text>
      </Card>
    </Scroll>
  );
}

const styles = StyleSheet.create({ rows: { height: 160 } });
