import { StyleSheet } from 'react-native';
import { palette, raised, space, touch } from '../constants/theme.js';
import IconButton from './IconButton.jsx';

export default function AddButton(props) {
  return <IconButton icon="add" color={palette.lime} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    ...raised,
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    borderRadius: touch.glove / 2,
    backgroundColor: palette.forest,
  },
});
