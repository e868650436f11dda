import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function Badge({ label, tone, icon }) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="label" color={text} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: 2,
    borderRadius: radius.sheet,
  },
});
