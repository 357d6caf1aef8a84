import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';

/** A column. `gap` is a key of `spacing`, or "none". */
export default function Stack({ gap = 'md', align, flex, style, ...viewProps }) {
  const stackStyle = StyleSheet.flatten([{ gap: spacing[gap], alignItems: align, flex }, style]);

  return <View style={stackStyle} {...viewProps} />;
}
