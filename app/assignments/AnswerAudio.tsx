import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PLAYBACK_ICONS } from '@/components/ClipControls';
import { Button, FieldError, Row } from '@/components/ui';
import type { Question } from '@/domain/documents/study';
import { usePlayback } from '@/hooks/useClipPlayer';
import type { ClipPlayer } from '@/services/clipPlayer';

type Props = {
  player: ClipPlayer;
  clips: Pick<Question, 'audioTrUrl' | 'audioEnUrl'>;
  number: number;
};

export function AnswerAudio({ clips, ...question }: Props): ReactElement {
  const { t } = useTranslation();
  const failed = useStore(
    question.player.playback,
    ({ state, source }) =>
      state === 'failed' && (source === clips.audioTrUrl || source === clips.audioEnUrl),
  );
  return (
    <>
      <Row>
        {clips.audioTrUrl && <LanguageButton language="TR" path={clips.audioTrUrl} {...question} />}
        {clips.audioEnUrl && <LanguageButton language="EN" path={clips.audioEnUrl} {...question} />}
      </Row>
      {failed && <FieldError text={t('common.media.failed')} />}
    </>
  );
}

type ButtonProps = Omit<Props, 'clips'> & { language: 'TR' | 'EN'; path: string };

function LanguageButton({ player, number, language, path }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const { state } = usePlayback(player, path);
  const name = t(`assignments.result.audio${language}`, { number });
  const action = t(state === 'playing' ? 'common.media.pause' : 'common.media.play', { name });
  const failure = state === 'failed' ? t('common.media.failed') : null;
  return (
    <Button
      fill
      variant={failure ? 'danger' : 'secondary'}
      icon={PLAYBACK_ICONS[state]}
      label={language}
      spokenLabel={failure ?? action}
      busy={state === 'loading'}
      onPress={() => player.toggle(path)}
    />
  );
}
