const FORMAT = 'byrehand/v1';

export const isObject = (value) => typeof value === 'object' && value !== null;

function parse(text, isSound) {
  try {
    const value = JSON.parse(text);
    return isSound(value) ? value : null;
  } catch {
    return null;
  }
}

/** The JSON values of one kind that `storage` (AsyncStorage) holds for one user, by name. */
export function openShelf(storage, userId, kind) {
  const prefix = `${FORMAT}/${userId}/${kind}/`;
  const keyOf = (name) => prefix + name;
  const nameOf = (key) => key.slice(prefix.length);
  const keys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  const readOneByOne = (wanted) =>
    Promise.all(wanted.map(async (key) => [key, await storage.getItem(key).catch(() => '')]));

  return {
    names: async () => (await keys()).map(nameOf),

    /** In order of name. `value` is null where the text is unreadable or not sound. */
    async readAll(isSound) {
      const wanted = (await keys()).sort();
      // One row that the phone cannot read fails a whole multiGet.
      const pairs = await storage.multiGet(wanted).catch(() => readOneByOne(wanted));
      return pairs
        .filter(([, text]) => text !== null)
        .map(([key, text]) => ({ name: nameOf(key), text, value: parse(text, isSound) }));
    },

    async write(pairs) {
      const texts = pairs.map(([name, value]) => [keyOf(name), JSON.stringify(value)]);
      if (texts.length) await storage.multiSet(texts);
    },

    async remove(names) {
      if (names.length) await storage.multiRemove(names.map(keyOf));
    },
  };
}

/** Names this installation's document under its user: the sync receipt, or the push token. */
export async function loadDeviceId(storage, newId) {
  const key = `${FORMAT}/deviceId`;
  const stored = await storage.getItem(key).catch(() => null);
  if (/^[a-f0-9-]{36}$/.test(stored)) return stored;
  const id = newId();
  await storage.multiSet([[key, id]]);
  return id;
}
