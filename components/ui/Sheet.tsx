import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { FaultScrollView } from './FaultScrollView';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { SheetToast } from './Toast';

type Props = { title: string; visible: boolean; onClose: () => void; children: ReactNode };

/** Opens over the screen and leaves it as it was. Android's back button closes it. */
export function Sheet({ title, visible, onClose, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + SPACE.xxl }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.top}>
            <Text role="heading" variant="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" variant="quiet" label={t('common.close')} onPress={onClose} />
          </Row>
          <FaultScrollView contentContainerStyle={styles.content}>{children}</FaultScrollView>
        </View>
        <SheetToast />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: OVERLAY.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: theme.page[0],
  },
  top: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.md },
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
