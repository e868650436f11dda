import { object } from 'yup';
import { choiceField, nameField, noteField, textField, withoutSpaces } from './fields.js';
import { LIMITS } from './limits.js';

export const ROLES = ['worker', 'planner'];

// Mail programs copy an address as "Name <address>" or "mailto:address".
function cleanEmail(typed) {
  const address = /^[^<>]*<([^<>]*)>\s*$/.exec(typed)?.[1] ?? typed;
  // A space inside is ambiguous, so it stays and the address is refused.
  const words = address.split(' ').map(withoutSpaces).filter(Boolean);
  return words
    .join(' ')
    .toLowerCase()
    .replace(/^mailto:/, '');
}

export const addressSchema = object({
  email: textField(cleanEmail)
    .required('Enter an e-mail address')
    .max(LIMITS.emailLength, `An address has at most ${LIMITS.emailLength} characters`)
    .email('Enter one address, like name@example.org'),
});

export const codeSchema = object({
  code: textField((typed) => withoutSpaces(typed).replace(/-/g, '')).test(
    'code',
    'Enter the 6 digits from the e-mail',
    (code) => /^\d{6}$/.test(code),
  ),
});

export const personSchema = addressSchema.shape({
  fullName: nameField('Enter a name'),
  role: choiceField(ROLES, 'Choose a role'),
});

export const farmSchema = object({
  name: nameField("Enter the farm's name"),
  town: nameField('Enter the town'),
  notes: noteField(),
});
