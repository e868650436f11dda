export const USERS = 'users';
export const FARMS = 'farms';
export const ENTRIES = 'scheduleEntries';
export const LEAVE = 'leaveRequests';
export const SESSIONS = 'trimmingSessions';
export const FEEDINGS = 'feedingRecords';
export const LOCKED_PERIODS = 'lockedPeriods';
export const SIGN_IN_CODES = 'signInCodes';
export const cowsOf = (sessionId) => `${SESSIONS}/${sessionId}/treatedCows`;
export const devicesOf = (userId) => `${USERS}/${userId}/devices`;

// Instants are milliseconds in code and on the phone, and timestamps in Firestore.
const INSTANT_FIELDS = ['createdAt', 'updatedAt', 'recordedAt', 'startAt', 'endAt', 'lockedAt'];

function withInstants(fields, convert) {
  const unlessNull = (instant) => (instant == null ? null : convert(instant));
  const converted = { ...fields };
  for (const name of INSTANT_FIELDS) {
    if (name in fields) converted[name] = unlessNull(fields[name]);
  }
  if (fields.pauses) {
    converted.pauses = fields.pauses.map((pause) => ({
      from: unlessNull(pause?.from),
      to: unlessNull(pause?.to),
    }));
  }
  return converted;
}

export const toDocument = (record) => withInstants(record, (instant) => new Date(instant));

// Rules cannot look inside a list, so one malformed pause must not break the office's screens.
export const fromSnapshot = (snapshot) =>
  withInstants({ ...snapshot.data(), id: snapshot.id }, (stamp) =>
    typeof stamp.toMillis === 'function' ? stamp.toMillis() : null,
  );

/** Later than the version that it replaces, so a wrong clock never beats a phone's own next edit. */
export const nextStamp = (previous, now) => Math.max(now, (previous?.updatedAt ?? 0) + 1);
