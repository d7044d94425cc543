import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextCards } from '@/components/TextCards';
import { Header, Notice, Screen, Scroll } from '@/components/ui';

import { OpenInboxButton } from './OpenInboxButton';

/** Support belongs to no class and so has no lessons: it gets answers to pass on instead. */
export function SupportVideosScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('common.tabs.Videos')} leave="none" />}
      footer={<OpenInboxButton />}
    >
      <Scroll>
        <Notice
          icon="help-buoy-outline"
          title={t('home.videoHelp.intro')}
          body={t('home.videoHelp.introHint')}
        />
        <TextCards sections={t('home.videoHelp.answers', { returnObjects: true })} />
      </Scroll>
    </Screen>
  );
}
