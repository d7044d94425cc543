import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { LARGEST_TEXT_SCALE, RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

type Props = TextInputProps & {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

/** A bare text box, whose label is only spoken. */
export function Input({ label, invalid, style, onFocus, onBlur, ...props }: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      placeholderTextColor={useTheme().muted}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
    color: theme.text,
    fontSize: TYPE.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: {
    borderColor: theme.accent,
    outlineColor: theme.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: theme.wrong, outlineColor: theme.wrong },
}));
