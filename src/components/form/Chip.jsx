import { StyleSheet } from 'react-native';
import { inputBox, inputState, palette, space, touch } from '../../constants/theme.js';
import AppText from '../AppText.jsx';
import Touchable from '../Touchable.jsx';
import steady from '../steady.jsx';

function Chip({ title, chosen, role = 'checkbox', disabled, style, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      disabled={disabled}
      style={[styles.chip, inputState({ disabled }), chosen && styles.chosen, style]}
      {...props}
    >
      <AppText variant={chosen ? 'strong' : 'body'} centered>
        {title}
      </AppText>
    </Touchable>
  );
}

export default steady(Chip, 'onPress');

const styles = StyleSheet.create({
  chip: {
    ...inputBox,
    flex: 1,
    minHeight: touch.glove,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  chosen: { borderWidth: 2, borderColor: palette.forest, backgroundColor: palette.lime },
});
