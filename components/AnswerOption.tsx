import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { OPTION_LETTERS } from '@/domain/choices';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, Tappable, Text } from './ui';

const MARKS = {
  chosen: { tone: 'accent', icon: 'radio-button-on' },
  correct: { tone: 'right', icon: 'checkmark-circle' },
  wrong: { tone: 'wrong', icon: 'close-circle' },
} as const;

export type OptionMark = keyof typeof MARKS;

type Props = {
  index: number;
  text: string;
  mark?: OptionMark;
  /** Shown at the end of the row and read out, such as the audience's share. */
  note?: string;
  /** Drawn behind the text. */
  backdrop?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
};

export function AnswerOption({
  index,
  text,
  mark,
  note,
  backdrop,
  disabled,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const look = mark && MARKS[mark];
  const verdict = mark && mark !== 'chosen' && t(`common.${mark}`);
  return (
    <Tappable
      role="radio"
      aria-checked={mark === 'chosen'}
      aria-label={[text, note, verdict].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.option,
        look && { borderColor: theme[look.tone], backgroundColor: tint(theme[look.tone]) },
      ]}
    >
      {backdrop}
      <Letter index={index} />
      <Text variant="strong" tone={look?.tone} fill>
        {text}
      </Text>
      {note ? <Text variant="label">{note}</Text> : null}
      {look && <Icon name={look.icon} tone={look.tone} size={22} />}
    </Tappable>
  );
}

const Letter = memo(function Letter({ index }: { index: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.letter}>
      <Text variant="label" maxFontSizeMultiplier={1}>
        {OPTION_LETTERS[index]}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  option: {
    minHeight: SIZE.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  letter: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.sm,
    backgroundColor: theme.line,
  },
}));
