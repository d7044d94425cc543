import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod/v3';

import { Picture } from '@/components/Picture';
import { FieldError, IconButton, Input, Row, Text } from '@/components/ui';
import { RADIUS, SIZE } from '@/constants/theme';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { LIMITS } from '@/domain/limits';
import { useShowError } from '@/hooks/useErrors';
import { useStored } from '@/hooks/useStored';
import { useTask } from '@/hooks/useTask';
import { pickPicture } from '@/services/pickers';
import type { LocalFile } from '@/services/types';

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { files } = useServices();
  const { chatOutbox } = useSession();
  const showError = useShowError();
  const [typed, setTyped] = useStored(`chat/typed/${threadId}`, z.string(), '');
  const [picture, setPicture] = useState<LocalFile | null>(null);
  const attach = useTask(() => pickPicture(files), {
    onDone: (file) => file && setPicture(file),
  });

  const oneLine = { maxHeight: SIZE.tap * useWindowDimensions().fontScale };
  const body = typed.trim();
  const excess = body.length - LIMITS.messageCharacters;

  function fill(text: string, file: LocalFile | null): void {
    setTyped(text);
    setPicture(file);
  }

  function send(): void {
    // Emptied at once, so that the next message can be typed while this one goes to disk.
    fill('', null);
    chatOutbox.add(threadId, body, picture).catch((error: unknown) => {
      fill(typed, picture);
      showError(error);
    });
  }

  return (
    <>
      {picture && <Attachment picture={picture} onRemove={() => setPicture(null)} />}
      {excess > 0 && (
        <FieldError
          text={t('chat.tooLong', {
            excess,
            limit: LIMITS.messageCharacters.toLocaleString(i18n.language),
          })}
        />
      )}
      <Row style={styles.bar}>
        <IconButton
          icon="image-outline"
          label={t('chat.attachPicture')}
          busy={attach.busy}
          onPress={attach.run}
        />
        <Input
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={typed}
          onChangeText={setTyped}
          invalid={excess > 0}
          style={[styles.input, typed === '' && oneLine]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.send')}
          disabled={attach.busy || excess > 0 || (body === '' && !picture)}
          onPress={send}
        />
      </Row>
    </>
  );
}

type AttachmentProps = { picture: LocalFile; onRemove: () => void };

function Attachment({ picture, onRemove }: AttachmentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Picture source={picture} style={styles.thumbnail} />
      <Text tone="muted" fill>
        {t('chat.pictureAttached')}
      </Text>
      <IconButton icon="close" variant="quiet" label={t('chat.removePicture')} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: SIZE.tap,
    maxHeight: 120,
    paddingVertical: 11,
    borderRadius: RADIUS.xl,
  },
  thumbnail: { width: SIZE.tap, height: SIZE.tap },
});
