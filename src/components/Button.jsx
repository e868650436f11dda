import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, space, tones, touch } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import steady from './steady.jsx';

/** `kind` is main, plain, dark or danger. `size` is small, usual or huge. */
function Button({ title, icon, kind = 'main', size = 'usual', busy, ...props }) {
  const color = { danger: tones.error.text, dark: palette.lime }[kind] ?? palette.forest;
  return (
    <Touchable
      label={title}
      aria-busy={!!busy}
      style={[styles.button, styles[kind], styles[size]]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant={TEXT_BY_SIZE[size]} color={color} centered>
        {title}
      </AppText>
    </Touchable>
  );
}

const TEXT_BY_SIZE = { small: 'strong', usual: 'button', huge: 'heading' };

export default steady(Button, 'onPress');

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  main: { backgroundColor: palette.lime },
  dark: { backgroundColor: palette.forest },
  plain: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.edge },
  danger: { backgroundColor: tones.error.fill },
  small: { minHeight: touch.finger },
  usual: { minHeight: touch.glove },
  huge: { minHeight: 88 },
});
