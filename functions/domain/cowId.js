import { withoutSpaces } from './fields.js';

const COUNTRY_NUMBERS = {
  NL: '528',
  DE: '276',
  BE: '056',
  UK: '826',
  IE: '372',
  FR: '250',
  DK: '208',
};

export const cleanCowId = (typed) =>
  withoutSpaces(typed)
    .replace(/[.\u2010-\u2015-]/g, '')
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());

export const isValidCowId = (typed) => /^([A-Z0-9]{4,15}|\d{1,3})$/.test(cleanCowId(typed));

/** One spelling for all the stored IDs that name the same cow. */
export function cowIdentity(cowId) {
  if (/^\d{1,14}$/.test(cowId)) return String(Number(cowId));
  const [, country, number] = /^([A-Z]{2})(\d{1,12})$/.exec(cowId) ?? [];
  return COUNTRY_NUMBERS[country] ? COUNTRY_NUMBERS[country] + number.padStart(12, '0') : cowId;
}
