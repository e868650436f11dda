import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

/** Shows nothing without a text. */
export default function Notice({ text, tone = 'error', icon = 'alert-circle' }) {
  if (!text) return null;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} color={tones[tone].text} />
      <AppText color={tones[tone].text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radius.card },
});
