import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import { palette, radius, space } from '../../constants/theme.js';
import AppText from '../AppText.jsx';

/** The frame of the screens outside a role's tabs. */
export default function BrandScreen({ title, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <View style={styles.hero}>
          <Image source={mark} alt="" style={styles.mark} />
          <AppText role="heading" variant="heading" color={palette.lime}>
            Byrehand
          </AppText>
          <AppText variant="caption" color={palette.sage} centered>
            Every cow and every minute, signal or not
          </AppText>
        </View>
        <View style={styles.body}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  statusBar: { backgroundColor: palette.forest },
  hero: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xxl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: palette.forest,
  },
  mark: { width: 72, height: 72, marginVertical: space.s },
  body: { gap: space.l, padding: space.xxl },
});
