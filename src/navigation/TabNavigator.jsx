import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon.jsx';
import { fonts, palette, tones } from '../constants/theme.js';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 60;

/** `tabs` are `{ name, icon, component, count }`. `aboveBar` shows on all of them. */
export default function TabNavigator({ tabs, aboveBar }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={(props) => (
        <>
          {aboveBar}
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.lime,
        tabBarInactiveTintColor: palette.sage,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabs.map(({ name, icon, component, count }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            // A long label gets more of the width, so "Leave requests" fits on a small phone.
            tabBarItemStyle: { flex: Math.max(name.length, 9) },
            tabBarBadge: count,
            tabBarAccessibilityLabel: count ? `${count} ${name} waiting` : name,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 0, backgroundColor: palette.forest },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18, fontWeight: 'normal' },
  badge: { fontFamily: fonts.bold, color: tones.changed.text, backgroundColor: tones.changed.fill },
});
