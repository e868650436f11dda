import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '../../constants/theme.js';
import ScreenHeader from './ScreenHeader.jsx';

/**
 * The frame of every screen: header, body, and a footer that stays above the keyboard and the home
 * bar. The body scrolls, unless it `holdsList`, which scrolls by itself.
 */
export default function Screen({ holdsList, headerExtra, footer, children, ...header }) {
  const isTab = useNavigation().getState().type === 'tab';
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, footer && styles.withFooter, !isTab && { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScreenHeader isTab={isTab} {...header}>
          {headerExtra}
        </ScreenHeader>
        {holdsList ? (
          <View style={styles.screen}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  withFooter: { backgroundColor: palette.card },
  body: { gap: space.l, padding: space.l, paddingTop: space.xl },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
});
