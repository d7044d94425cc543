import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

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
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const left = useSharedValue(0);
  const top = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, LARGEST_ZOOM));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      left.set(left.get() + changeX);
      top.set(top.get() + changeY);
    })
    .onFinalize(() => {
      const overhang = (scale.get() - 1) / 2;
      left.set(withTiming(clamp(left.get(), -overhang * width, overhang * width)));
      top.set(withTiming(clamp(top.get(), -overhang * height, overhang * height)));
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
