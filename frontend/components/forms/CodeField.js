import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../../styles/theme';
import { AppText, Row } from '../ui';
import FieldFrame from './FieldFrame';
import { getInputBoxStyle } from './inputBoxStyle';

const CODE_LENGTH = 6;
// iOS does not send touches to a view whose opacity is 0.01 or less.
const INPUT_OPACITY = 0.02;

/** One text input drawn as six boxes, so that paste and autofill work. */
export default function CodeField({ control, name, label = 'Code', onComplete }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChangeText(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <FieldFrame error={error?.message}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                getInputBoxStyle({ isFocused: index === activeIndex, hasError: Boolean(error) }),
                styles.box,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: 0 },
  input: { position: 'absolute', inset: 0, opacity: INPUT_OPACITY, color: colors.transparent },
});
