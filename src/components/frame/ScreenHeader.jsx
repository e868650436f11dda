import { useNavigation } from '@react-navigation/native';
import { memo, createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space, touch } from '../../constants/theme.js';
import AppText from '../AppText.jsx';
import IconButton from '../IconButton.jsx';

/** What a role adds to its headers: `status` on every screen, and `tabAction` on its tabs. */
export const HeaderExtrasContext = createContext({});

function ScreenHeader({ title, subtitle, action, isTab, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { status, tabAction } = useContext(HeaderExtrasContext);

  return (
    <View style={[styles.header, { paddingTop: top + space.xs }]}>
      <View style={[styles.row, isTab && styles.withoutBack]}>
        {!isTab && (
          <IconButton
            label="Back"
            icon="arrow-back"
            color={palette.lime}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isTab ? 'heading' : 'title'}
            color={palette.lime}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="caption"
              color={palette.sage}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {isTab ? tabAction : action}
      </View>
      {children}
      <View role="status" style={styles.status}>
        {status}
      </View>
    </View>
  );
}

export default memo(ScreenHeader);

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingBottom: space.m,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: palette.forest,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.glove + space.s,
    paddingRight: space.m,
  },
  withoutBack: { paddingLeft: space.l, paddingRight: space.s },
  titles: { flex: 1, paddingRight: space.s, paddingVertical: space.s },
  // On the header's edge, so that nothing moves under a finger when it comes and goes.
  status: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -space.m,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
