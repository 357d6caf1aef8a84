import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText, Icon, IconButton, Row, Touchable } from '../ui';
import { getInputBoxStyle } from './inputBoxStyle';

/** A field box that opens a picker. Its accessible name is "`label`: `text`", or `label` when unset. */
export default function PickerBox({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hasError,
  onClear,
  ...touchableProps
}) {
  return (
    <Row>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        style={[getInputBoxStyle({ hasError }), styles.box]}
        {...touchableProps}
      >
        <AppText
          variant="input"
          color={text ? 'textPrimary' : 'textMuted'}
          numberOfLines={2}
          style={styles.text}
        >
          {text || placeholder}
        </AppText>
        <Icon name={icon} size={18} />
      </Touchable>
      {Boolean(onClear && text) && <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
