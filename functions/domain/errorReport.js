// Library codes such as "auth/user-disabled", "ECONNECTION", 14 or "TypeError".
const CODE_SHAPE = /^([a-z]+([/-][a-z]+)*|E[A-Z_]+|\d{1,2}|[A-Za-z]*Error)$/;

/** All that may be logged of an error. Its message and stack can quote names, cow IDs and notes. */
export function errorReport(place, error) {
  const code = String(error?.code ?? error?.name ?? 'unknown');
  return { place, code: CODE_SHAPE.test(code) ? code : 'unknown' };
}
