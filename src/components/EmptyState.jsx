import { StyleSheet, View } from 'react-native';
import { palette, space, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="title" centered>
        {title}
      </AppText>
      <AppText color={palette.muted} centered>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.m, padding: space.xxl },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 40,
    backgroundColor: tones.good.fill,
  },
});
