import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '../../constants/theme.js';
import AppText from '../AppText.jsx';

export default function Sheet({ title, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.l }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 440,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: space.m, padding: space.l, paddingTop: space.xl },
});
