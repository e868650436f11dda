import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, raised, space } from '../../constants/theme.js';
import AppText from '../AppText.jsx';

const ABOVE_BARS = 148;
const readingTimeMs = (text) => 2000 + 70 * text.length;

export default function Toast({ message, onDone }) {
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => onDone(null), readingTimeMs(message.text));
    return () => clearTimeout(timer);
  }, [message, onDone]);

  return (
    <View role="alert" style={[styles.toast, { bottom: bottom + ABOVE_BARS }]}>
      <AppText color={palette.card} centered>
        {message.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...raised,
    position: 'absolute',
    alignSelf: 'center',
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.sheet,
    backgroundColor: palette.pine,
    pointerEvents: 'none',
  },
});
