import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/Picture';
import type { Author } from '@/domain/chat/sides';
import type { Message } from '@/domain/documents/chat';
import { useDates } from '@/hooks/useDates';

import { Bubble, BUBBLE_PICTURE } from './Bubble';
import { PictureRetry } from './PictureRetry';

type Props = { message: Message; author: Author; showsReceipt: boolean };

export function SentBubble({ message, author, showsReceipt }: Props): ReactElement {
  const { t } = useTranslation();
  const time = useDates().time(message.createdAt);
  const receipt = t(message.readAt === null ? 'chat.sent' : 'chat.read');
  return (
    <Bubble
      author={author}
      body={message.body}
      picture={message.imageUrl && <SentPicture path={message.imageUrl} />}
      footnote={showsReceipt ? `${time} · ${receipt}` : time}
    />
  );
}

function SentPicture({ path }: { path: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Picture
      source={path}
      label={t('chat.openPicture')}
      style={BUBBLE_PICTURE}
      onPress={() => navigation.navigate('ChatPicture', { path })}
      fallback={(retry) => <PictureRetry onPress={retry} />}
    />
  );
}
