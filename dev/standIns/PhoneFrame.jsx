import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { palette, raised, space } from '../../src/constants/theme.js';
import { airplaneMode } from './browserNetwork.js';

const PHONE_WIDTH = 440;
const SWITCH_STYLE = { padding: space.s, font: '14px system-ui', color: palette.forest };

/** Keeps the app at a phone's width in a desktop browser, under a switch for the signal. */
export default function PhoneFrame({ children }) {
  const { on } = useStore(airplaneMode);
  const isDesktop = useWindowDimensions().width > PHONE_WIDTH;
  return (
    <View style={styles.desk}>
      {(isDesktop || on) && (
        <label style={SWITCH_STYLE}>
          <input type="checkbox" checked={on} onChange={() => airplaneMode.setState({ on: !on })} />{' '}
          Airplane mode
        </label>
      )}
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: palette.line },
  phone: {
    ...raised,
    flex: 1,
    width: '100%',
    maxWidth: PHONE_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
});
