import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Loaded, Notice, Row } from '@/components/ui';
import { SIZE } from '@/constants/theme';
import { formatDuration } from '@/domain/duration';
import { tracksByTitle } from '@/domain/word-game/tracksByTitle';
import { useTheme } from '@/hooks/useTheme';

import { MusicChoice } from './MusicChoice';
import type { GameMusic } from './useMusic';
import { useTracks } from './useTracks';

export function MusicList({ music }: { music: GameMusic }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const tracks = useTracks();
  const { chosen, status, choose } = music;
  return (
    <>
      <Column role="radiogroup" gap="sm">
        <MusicChoice
          icon="volume-mute-outline"
          title={t('music.off')}
          chosen={chosen === null}
          onPress={() => choose(null)}
        />
        <Loaded from={tracks} compact>
          {(all) =>
            tracksByTitle(all).map((track) => (
              <MusicChoice
                key={track.id}
                icon="musical-note"
                title={track.title}
                duration={formatDuration(track.durationSec)}
                chosen={track.id === chosen?.id}
                status={track.id === chosen?.id ? status : 'off'}
                onPress={() => choose(track)}
              />
            ))
          }
        </Loaded>
      </Column>
      {tracks.data?.length === 0 && (
        <Notice
          tone="muted"
          icon="musical-notes"
          title={t('music.none')}
          body={t('music.noneHint')}
        />
      )}
      <Row>
        <Icon name="volume-low" />
        <Slider
          aria-label={t('music.volume')}
          value={music.volume}
          onValueChange={music.tryVolume}
          onSlidingComplete={music.keepVolume}
          minimumTrackTintColor={theme.accent}
          maximumTrackTintColor={theme.muted}
          thumbTintColor={theme.accent}
          style={styles.slider}
        />
        <Icon name="volume-high" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: SIZE.tap } });
