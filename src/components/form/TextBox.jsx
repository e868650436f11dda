import { StyleSheet, TextInput } from 'react-native';
import {
  inputBox,
  inputState,
  inputText,
  palette,
  space,
  touch,
  typeScale,
} from '../../constants/theme.js';

// No maxLength: it would cut pasted text without a word. The schema says when text is too long.
export default function TextBox({ label, error, disabled, large, onChange, ...props }) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      readOnly={disabled}
      onChangeText={onChange}
      placeholderTextColor={palette.muted}
      style={[
        styles.box,
        props.multiline && styles.multiline,
        large && styles.large,
        inputState({ error, disabled }),
      ]}
      {...props}
    />
  );
}

const { fontFamily, fontSize } = typeScale.heading;

const styles = StyleSheet.create({
  box: { ...inputBox, ...inputText },
  multiline: { minHeight: 72, maxHeight: 160, paddingVertical: space.m, textAlignVertical: 'top' },
  large: { minHeight: touch.glove, fontFamily, fontSize },
});
