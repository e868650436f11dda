import { Pressable, StyleSheet } from 'react-native';

/** Everything that can be tapped: it has a role, shows the press, and passes no event on. */
export default function Touchable({ role = 'button', label, style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
