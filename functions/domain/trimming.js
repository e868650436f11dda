import { array, boolean, number, object } from 'yup';
import { cleanCowId, cowIdentity, isValidCowId } from './cowId.js';
import { choiceField, noteField, textField } from './fields.js';

const CLAWS = ['LF', 'RF', 'LH', 'RH'];
export const LAME_SCORES = [1, 2, 3, 4, 5];
export const FINDINGS = [
  'none',
  'digital_dermatitis',
  'sole_ulcer',
  'white_line_disease',
  'interdigital_hyperplasia',
  'heel_erosion',
];

export const SOUND_COW = {
  cowId: '',
  claws: [],
  findings: ['none'],
  blockedClaws: [],
  bandage: false,
  lameScore: 1,
  note: '',
};

const clawsField = () => array(choiceField(CLAWS, 'Choose a claw')).required();

export const cowSchema = object({
  cowId: textField(cleanCowId).test(
    'cowId',
    'Enter a tag of 4 to 15 letters and digits, or a farm number',
    (cowId = '') => isValidCowId(cowId),
  ),
  claws: clawsField(),
  findings: array(choiceField(FINDINGS, 'Choose a finding')).required().min(1),
  blockedClaws: clawsField(),
  bandage: boolean().required(),
  lameScore: number().required().oneOf(LAME_SCORES),
  note: noteField(),
});

const toggled = (all, chosen, item) => all.filter((one) => chosen.includes(one) !== (one === item));

export function toggleClaw(cow, claw) {
  const claws = toggled(CLAWS, cow.claws, claw);
  return { ...cow, claws, blockedClaws: cow.blockedClaws.filter((one) => claws.includes(one)) };
}

export function toggleBlock(cow, claw) {
  const claws = CLAWS.filter((one) => one === claw || cow.claws.includes(one));
  return { ...cow, claws, blockedClaws: toggled(CLAWS, cow.blockedClaws, claw) };
}

export function toggleFinding(cow, finding) {
  const found = toggled(FINDINGS, cow.findings, finding).filter((one) => one !== 'none');
  return { ...cow, findings: finding === 'none' || !found.length ? ['none'] : found };
}

/** A session lists every row's id and travels with each change, so rows get 48 random bits. */
export const rowIdFrom = (uuid) => uuid.slice(-12);

/** What these rows add to their session's counts. */
export const tallyCows = (cows) => ({
  cowCount: cows.length,
  blockCount: cows.reduce((sum, cow) => sum + cow.blockedClaws.length, 0),
  bandageCount: cows.filter((cow) => cow.bandage).length,
});

// Every save compares against the whole session, so each row's identity is worked out once.
const identities = new WeakMap();
function identityOf(cow) {
  if (!identities.has(cow)) identities.set(cow, cowIdentity(cow.cowId));
  return identities.get(cow);
}

export function findSameCow(cows, cow) {
  const identity = identityOf(cow);
  return cows.find((other) => identityOf(other) === identity && other.id !== cow.id);
}

/** Ids of the rows that repeat an earlier one, as two offline phones in one session can cause. */
export function repeatedRowIds(cows) {
  const seen = new Set();
  const repeats = new Set();
  for (const cow of cows) {
    const identity = identityOf(cow);
    if (seen.has(identity)) repeats.add(cow.id);
    seen.add(identity);
  }
  return repeats;
}
