import * as Notifications from 'expo-notifications';
import { randomUUID as newId } from 'node:crypto';
import { Platform } from 'react-native';
import { devicesOf } from '../../functions/domain/documents.js';
import { devicePush } from '../../src/services/devicePush.js';
import { keychain } from '../../src/services/keychain.js';
import { createNotices } from '../../src/services/notices.js';
import { memoryDatabase } from '../support/memoryDatabase.js';
import { memoryStorage } from '../support/memoryStorage.js';

const secureStore = jest.requireMock('expo-secure-store');
const KEY = 'firebase:authUser:key:[DEFAULT]';
const SIGN_IN = 'é🐄'.repeat(3000);

test('the keychain holds a long sign-in whole, also after a failed write, and removes all of it', async () => {
  await keychain.setItem(KEY, SIGN_IN);
  secureStore.setItemAsync.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(keychain.setItem(KEY, 'refreshed')).rejects.toThrow('Interrupted');
  expect(await keychain.getItem(KEY)).toBe(SIGN_IN);

  await keychain.setItem(KEY, 'refreshed');
  expect(await keychain.getItem(KEY)).toBe('refreshed');
  await keychain.removeItem(KEY);
  expect([await keychain.getItem(KEY), secureStore.items.size]).toEqual([null, 0]);
});

test("a planner's token is stored on Android once allowed, and a refusal or failure breaks nothing", async () => {
  const database = memoryDatabase();
  const notices = createNotices({
    push: devicePush,
    database,
    storage: memoryStorage(),
    newId,
    report() {},
  });
  const tokens = () => database.all(devicesOf('planner')).map(({ pushToken }) => pushToken);

  Notifications.getDevicePushTokenAsync
    .mockRejectedValueOnce(new Error('No Play services'))
    .mockResolvedValue({ data: 'fcm' });
  for (const granted of [false, true]) {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
    await notices.subscribe('planner');
    expect(tokens()).toEqual([]);
  }

  await notices.subscribe('planner');
  expect(tokens()).toEqual(Platform.select({ android: ['fcm'], ios: [] }));
  await notices.unsubscribe('planner');
  expect(tokens()).toEqual([]);
});
