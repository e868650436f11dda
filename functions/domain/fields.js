import { string } from 'yup';
import { daysInRange, isDate, isTime } from './calendar.js';
import { LIMITS } from './limits.js';

// Half an emoji, left by a cut paste, is not valid UTF-8 and Firestore would refuse it.
const dropBrokenPairs = (text) =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) =>
    found.length === 2 ? found : '',
  );

/** Also removes the invisible marks that come along with text pasted from mail or chat. */
export const withoutSpaces = (text) => text.replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e]/g, '');

export const textField = (clean) =>
  string()
    .typeError('Enter text')
    .transform((value) => (typeof value === 'string' ? clean(value) : value));

const tidy = (text) => dropBrokenPairs(text).normalize('NFC').trim();
const tooLong = ({ max, value }) => `Use at most ${max} characters (now ${value.length})`;

export const noteField = () =>
  textField((text) => tidy(text) || null)
    .max(LIMITS.noteLength, tooLong)
    .nullable()
    .default(null);

export const nameField = (whenEmpty) =>
  textField((text) => tidy(text).replace(/\s+/g, ' '))
    .required(whenEmpty)
    .max(LIMITS.nameLength, tooLong);

// Ids end up in document paths, so nothing but these characters may pass.
export const ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

export const idField = (message = 'Unknown item') =>
  string().typeError(message).required(message).matches(ID_PATTERN, message);

export const choiceField = (choices, message) =>
  string().typeError(message).required(message).oneOf(choices, message);

export const dateField = () => textField(tidy).test('date', 'Choose a date', isDate);
export const timeField = () => textField(tidy).test('time', 'Choose a time', isTime);

/** The last day of a range that begins at the sibling field `firstDayField`. */
export const lastDayField = (firstDayField, maxDays) =>
  dateField().test('range', (last, { parent, createError }) => {
    const first = parent[firstDayField];
    if (!isDate(first) || !isDate(last)) return true;
    if (last < first) return createError({ message: 'The last day is before the first day' });
    return (
      daysInRange(first, last) <= maxDays ||
      createError({ message: `Choose at most ${maxDays} days` })
    );
  });
