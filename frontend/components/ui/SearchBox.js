import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, sizes, spacing, surfaceStyle } from '../../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { textInputProps } from './textInputProps';

export default function SearchBox({ label, placeholder = label, value, onChangeText }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        {...textInputProps}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        maxLength={100}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...surfaceStyle,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
  },
  focused: { borderColor: colors.primary },
});
