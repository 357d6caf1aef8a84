import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role and the shared pressed and disabled appearance. */
export default function Touchable({ style, isDisabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
