import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme.js';
import AppText from '../AppText.jsx';
import FieldError from './FieldError.jsx';

export default function Field({ label, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
