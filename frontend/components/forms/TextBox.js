import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AppText } from '../ui';
import { textInputProps } from '../ui/textInputProps';
import { getInputBoxStyle } from './inputBoxStyle';

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  words: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  postcode: { autoCapitalize: 'characters', autoComplete: 'postal-code', autoCorrect: false },
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  multiline: { multiline: true, textAlignVertical: 'top' },
};

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** A controlled text input in the field box. The return key moves to the next field unless `isLast`. */
export default function TextBox({
  label,
  kind = 'text',
  prefix,
  suffix,
  hasError,
  onSubmitEditing,
  isLast = Boolean(onSubmitEditing),
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = kind === 'multiline';
  const returnKeyProps = isLast ? { enterKeyHint: 'done', onSubmitEditing } : NEXT_FIELD_PROPS;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={getInputBoxStyle({ isFocused, hasError })}>
      {Boolean(prefix) && (
        <AppText variant="input" color="textSecondary" style={styles.affix}>
          {prefix}
        </AppText>
      )}
      <TextInput
        {...textInputProps}
        {...KIND_PROPS[kind]}
        {...(!isMultiline && returnKeyProps)}
        aria-label={label}
        aria-invalid={hasError}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[textInputProps.style, isMultiline && styles.multiline]}
        {...inputProps}
      />
      {Boolean(suffix) && <AppText style={styles.affix}>{suffix}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  affix: { flexShrink: 0 },
  multiline: { minHeight: 112, maxHeight: 220, paddingTop: 14, paddingBottom: 14 },
});
