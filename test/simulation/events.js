import * as fc from 'fast-check';
import { FAULTS } from './faultyPhone.js';
import { OFFICE_ACTS } from './officeActs.js';
import { WORKER_TAPS } from './workerTaps.js';

const COMMON_TAPS = ['addCow', 'addCow', 'addCow', 'editCow', 'addEntry', 'editEntry'];

const some = (weight, kind, names) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    name: fc.constantFrom(...names),
    on: fc.nat(1),
    dice: fc.nat(99_999),
    waitMs: fc.constantFrom(0, 0, 1, 5, 15, 40),
  }),
});

/** The events of one episode. */
export const episodes = fc.noBias(
  fc.array(
    fc.oneof(
      some(66, 'tap', [...Object.keys(WORKER_TAPS), ...COMMON_TAPS]),
      some(8, 'office', Object.keys(OFFICE_ACTS)),
      some(17, 'fault', FAULTS),
      some(9, 'relief', ['recover', 'recover', 'setClockRight']),
    ),
    { minLength: 150, maxLength: 150 },
  ),
);
