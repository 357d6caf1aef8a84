import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radius, sizes, spacing, typography } from '../../styles/theme';
import { AppText } from '../ui';
import { textInputProps } from '../ui/textInputProps';

const MAX_VISIBLE_LINE_COUNT = 5;
const PLACEHOLDER = 'Message';

/** A multiline input that grows with `value`. A hidden copy of the text gives it its height. */
export default function ComposerInput({ value, onChangeText, isInvalid }) {
  return (
    <View style={[styles.box, isInvalid && styles.invalidBox]}>
      <View>
        <AppText aria-hidden numberOfLines={MAX_VISIBLE_LINE_COUNT} style={[styles.text, styles.hiddenText]}>
          {`${value || PLACEHOLDER}\u200B`}
        </AppText>
        <TextInput
          {...textInputProps}
          multiline
          aria-label="Message"
          placeholder={PLACEHOLDER}
          textAlignVertical="top"
          value={value}
          onChangeText={onChangeText}
          style={[textInputProps.style, styles.text, StyleSheet.absoluteFill]}
        />
      </View>
    </View>
  );
}

const textPadding = { paddingTop: 10, paddingBottom: 10, paddingHorizontal: spacing.md };

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.dangerText },
  text: { ...typography.input, ...textPadding, lineHeight: 22 },
  hiddenText: { opacity: 0 },
});
