/** The part of AsyncStorage that the app uses. `capacity` is in bytes, as `size()` counts them. */
export function memoryStorage(entries = []) {
  const values = new Map(entries);
  // Android keeps each key twice, in a table and in its index, with some overhead a row.
  const sizeOf = (key, value) => 2 * Buffer.byteLength(key) + Buffer.byteLength(value) + 40;

  const storage = {
    values,
    capacity: Infinity,
    size: () => [...values].reduce((sum, pair) => sum + sizeOf(...pair), 0),
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        const growth = sizeOf(key, value) - (values.has(key) ? sizeOf(key, values.get(key)) : 0);
        if (storage.capacity < Infinity && storage.size() + growth > storage.capacity) {
          throw new Error('database or disk is full');
        }
        values.set(key, value);
      }
    },
  };
  return storage;
}
