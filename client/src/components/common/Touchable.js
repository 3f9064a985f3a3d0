import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that has the button role and shows that it is pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
