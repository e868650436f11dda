// "Tables" map a collection's path to a Map of its records by id. They are never changed in place,
// so a screen can tell by identity whether what it shows has changed.

const EMPTY = new Map();

export const tableOf = (tables, path) => tables[path] ?? EMPTY;
export const recordsOf = (tables, path) => [...tableOf(tables, path).values()];
export const recordOf = (tables, path, id) => tableOf(tables, path).get(id) ?? null;
export const toTable = (records) => new Map(records.map((record) => [record.id, record]));

/** Edits a copy of `base`, copying each table at its first write only. */
export function editTables(base) {
  const tables = { ...base };
  return {
    tables,
    read: (path, id) => recordOf(tables, path, id),
    write({ path, id, record }) {
      if (tables[path] === base[path]) tables[path] = new Map(base[path]);
      if (record) tables[path].set(id, record);
      else tables[path].delete(id);
    },
  };
}

export function withDocuments(base, documents) {
  const { tables, write } = editTables(base);
  documents.forEach(write);
  return tables;
}

export const put = (path, record) => ({ path, id: record.id, record });
export const remove = (path, id) => ({ path, id, record: null });
