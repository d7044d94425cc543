import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Takes several lines, for so many choices that the chosen one could be out of view. */
  wrap?: boolean;
};

/** One of a few choices, in a row that scrolls when it does not fit. */
export function Chips<Value extends string | number>({
  choices,
  value,
  onChange,
  wrap,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const chips = choices.map((choice) => {
    const chosen = choice.value === value;
    return (
      <Tappable
        key={choice.value}
        role="radio"
        aria-checked={chosen}
        onPress={() => onChange(choice.value)}
        style={[styles.chip, chosen && styles.chosen]}
      >
        <Text variant="strong" tone={chosen ? 'onAccent' : 'text'} style={styles.label}>
          {choice.label}
        </Text>
      </Tappable>
    );
  });

  if (wrap)
    return (
      <Row wrap role="radiogroup">
        {chips}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  chip: {
    minHeight: SIZE.tap,
    minWidth: SIZE.tap,
    paddingHorizontal: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  chosen: { backgroundColor: theme.accent, borderColor: theme.accent },
  label: { fontSize: 14 },
}));
