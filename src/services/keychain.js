import { Mutex } from 'async-mutex';
import * as SecureStore from 'expo-secure-store';

// Some iOS releases refuse values over about 2,048 bytes, which a stored sign-in approaches.
const PART = /[\s\S]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const safe = (key) => key.replace(/[^\w.-]/g, '_');
const get = (key) => SecureStore.getItemAsync(safe(key), OPTIONS);
const set = (key, value) => SecureStore.setItemAsync(safe(key), value, OPTIONS);
const erase = (key) => SecureStore.deleteItemAsync(safe(key), OPTIONS);

const readIndex = async (key) => JSON.parse(await get(key)) ?? { side: 0, count: 0 };
const partKeys = (key, { side, count }) =>
  Array.from({ length: count }, (_, index) => `${key}.${side}.${index}`);

const turn = new Mutex();

/** SecureStore in the shape of AsyncStorage, for values of any length. */
export const keychain = {
  getItem: (key) =>
    turn.runExclusive(async () => {
      const parts = await Promise.all(partKeys(key, await readIndex(key)).map(get));
      return parts.length && !parts.includes(null) ? parts.join('') : null;
    }),

  // The new parts go beside the old, so a crash halfway never signs anyone out in a barn.
  setItem: (key, value) =>
    turn.runExclusive(async () => {
      const before = await readIndex(key);
      const parts = value.match(PART) ?? [''];
      const index = { side: 1 - before.side, count: parts.length };
      await Promise.all(partKeys(key, index).map((partKey, at) => set(partKey, parts[at])));
      await set(key, JSON.stringify(index));
      await Promise.all(partKeys(key, before).map(erase));
    }),

  removeItem: (key) =>
    turn.runExclusive(async () => {
      const before = await readIndex(key);
      await erase(key);
      await Promise.all(partKeys(key, before).map(erase));
    }),
};
