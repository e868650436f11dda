import { errorReport } from '../../functions/domain/errorReport.js';

/** The app's only log. It stays on the phone, and holds a place and a code. */
export const report = (place, error) =>
  console.warn('Byrehand', JSON.stringify(errorReport(place, error)));
