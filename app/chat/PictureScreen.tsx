import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ScreenProps } from '@/app/navigation/stack';
import { Picture } from '@/components/Picture';
import { Header, Screen } from '@/components/ui';
import { OVERLAY, SPACE } from '@/constants/theme';

import { PictureRetry } from './PictureRetry';

const LARGEST_ZOOM = 5;

export function PictureScreen({ route }: ScreenProps<'ChatPicture'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('chat.picture')} leave="close" />}>
      <Zoomable>
        <Picture
          source={route.params.path}
          label={t('chat.picture')}
          fit="contain"
          style={styles.picture}
          fallback={(retry) => <PictureRetry onPress={retry} />}
        />
      </Zoomable>
    </Screen>
  );
}

function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(1);
  const left = useSharedValue(0);
  const top = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(LARGEST_ZOOM, Math.max(1, scale.get() * scaleChange)));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      left.set(left.get() + changeX);
      top.set(top.get() + changeY);
    })
    .onFinalize(() => {
      if (scale.get() > 1) return;
      left.set(withTiming(0));
      top.set(withTiming(0));
    });
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: left.get() }, { translateY: top.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.content, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    marginHorizontal: -SPACE.lg,
    overflow: 'hidden',
    backgroundColor: OVERLAY.video,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { flex: 1, width: '100%', borderRadius: 0, backgroundColor: OVERLAY.video },
});
