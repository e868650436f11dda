import { useMemo } from 'react';
import { alphabetical } from '../../utils/search.js';
import SelectField from './SelectField.jsx';

const KINDS = {
  Farm: { belongs: () => true, labelOf: (farm) => `${farm.name}, ${farm.town}` },
  Worker: { belongs: (user) => user.role === 'worker', labelOf: (user) => user.fullName },
};

/**
 * Picks a "Farm" or "Worker" from `table`. It offers the active ones and `currentId`, which may have
 * been deactivated since it was chosen, or everyone if `withInactive`.
 */
export default function DirectoryField({ label, table, currentId, withInactive, ...props }) {
  const options = useMemo(() => {
    const { belongs, labelOf } = KINDS[label];
    const offered = [...table.values()].filter(
      (one) => belongs(one) && (withInactive || one.active || one.id === currentId),
    );
    return alphabetical(offered, labelOf).map((one) => ({ value: one.id, label: labelOf(one) }));
  }, [label, table, currentId, withInactive]);

  const name = label.toLowerCase();
  const placeholder = options.length ? `Choose a ${name}` : `No ${name}s to choose from yet`;
  return <SelectField label={label} options={options} placeholder={placeholder} {...props} />;
}
