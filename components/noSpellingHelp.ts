import { Platform, type TextInputProps } from 'react-native';

/** For a text box whose spelling is graded. */
export const NO_SPELLING_HELP: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoCapitalize: 'none',
  autoComplete: 'off',
  importantForAutofill: 'no',
  // Android's keyboards keep their suggestion strip for any other type.
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'default',
};
