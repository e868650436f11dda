const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** The items whose text holds every typed word, whatever the case and accents. */
export function matching(items, typed, textOf) {
  const words = folded(typed).split(/\s+/).filter(Boolean);
  if (!words.length) return items;
  return items.filter((item) => {
    const text = folded(textOf(item));
    return words.every((word) => text.includes(word));
  });
}

// Not localeCompare, which on Android crosses into Java for every pair.
export const alphabetical = (items, textOf) =>
  items
    .map((item) => [folded(textOf(item)), item])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, item]) => item);
