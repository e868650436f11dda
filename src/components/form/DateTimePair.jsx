import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme.js';
import Columns from '../Columns.jsx';
import DateTimeField from './DateTimeField.jsx';
import FieldError from './FieldError.jsx';

/** Two date or time fields side by side, with the full width for a message. */
export default function DateTimePair({ left, right, ...shared }) {
  return (
    <View style={styles.pair}>
      <Columns>
        <DateTimeField {...shared} {...left} error={!!left.error} />
        <DateTimeField {...shared} {...right} error={!!right.error} />
      </Columns>
      <FieldError error={left.error ?? right.error} />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: space.xs } });
