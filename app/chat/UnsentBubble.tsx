import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/Picture';
import { Badge, Button, Column, IconButton, Row } from '@/components/ui';
import type { UnsentMessage } from '@/services/chat/unsentMessages';

import { Bubble, BUBBLE_PICTURE } from './Bubble';
import { useDelivery } from './useDelivery';

export function UnsentBubble({ message }: { message: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const { picture, sending, canDiscard, retry, discard } = useDelivery(message);
  return (
    <Column gap="none">
      <Bubble
        author="you"
        body={message.body}
        picture={
          picture && <Picture source={picture} label={t('chat.picture')} style={BUBBLE_PICTURE} />
        }
        footnote={sending ? t('chat.sending') : ''}
      />
      {!sending && (
        <Row gap="none" wrap aria-live="polite" style={styles.choices}>
          <Badge icon="alert-circle" tone="wrong" label={t('chat.notSent')} />
          <Row gap="none">
            <Button variant="quiet" label={t('chat.retry')} onPress={retry} />
            <IconButton
              icon="trash-outline"
              variant="quiet"
              label={t('chat.discardMessage')}
              disabled={!canDiscard}
              onPress={discard}
            />
          </Row>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choices: { justifyContent: 'flex-end' } });
