import { StyleSheet } from 'react-native';
import { touch } from '../constants/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({ icon, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touch.glove,
    height: touch.glove,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
