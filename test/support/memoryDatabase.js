/** Accepts every write, for tests of the phone's side alone. A listener hears once, unfiltered. */
export function memoryDatabase(documents = []) {
  const tables = {};
  const tableOf = (path) => (tables[path] ??= new Map());
  const all = (path) => [...tableOf(path).values()];
  const read = async (path, id) => tableOf(path).get(id) ?? null;
  const put = ([path, record]) => tableOf(path).set(record.id, record);
  const write = ({ path, id, record }) => (record ? put([path, record]) : tableOf(path).delete(id));
  documents.forEach(put);

  return {
    all,
    put,
    fetch: async ({ path }) => all(path),
    transact: (work) => work({ read, write }),
    watch(queries, onResults) {
      const timer = setTimeout(() => onResults(queries.map(({ path }) => all(path))), 1);
      return () => clearTimeout(timer);
    },
  };
}
