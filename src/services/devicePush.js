import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// An iPhone's token is Apple's, which Firebase messaging cannot send to, so push is Android's.
const hasPush = Platform.OS === 'android';

export const devicePush = {
  /** Asks for permission, and resolves to this phone's token or to null. */
  async requestToken() {
    if (!hasPush) return null;
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('schedule', {
      name: 'Schedule changes',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  async revokeToken() {
    if (hasPush) await Notifications.unregisterForNotificationsAsync();
  },
};
