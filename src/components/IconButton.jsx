import { StyleSheet } from 'react-native';
import { touch } from '../constants/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import steady from './steady.jsx';

function IconButton({ icon, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

export default steady(IconButton, 'onPress');

const styles = StyleSheet.create({
  button: {
    width: touch.glove,
    height: touch.glove,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
