const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** Gives `find(typed)`: the items whose text holds every typed word, whatever the case and accents. */
export function searchIn(items, textOf) {
  let texts;
  return (typed) => {
    const words = folded(typed).split(/\s+/).filter(Boolean);
    if (!words.length) return items;
    texts ??= items.map((item) => folded(textOf(item)));
    return items.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}

// Not localeCompare, which on Android crosses into Java for every pair.
export const alphabetical = (items, textOf) =>
  items
    .map((item) => [folded(textOf(item)), item])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, item]) => item);
