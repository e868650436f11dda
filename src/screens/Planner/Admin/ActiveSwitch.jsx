import ActionButton from '../../../components/ActionButton.jsx';
import { useServices } from '../../../hooks/useServices.js';

/** Deactivates or reactivates a person or farm through the given callable. */
export default function ActiveSwitch({ callable, item, name, consequence }) {
  const { call } = useServices();
  const title = item.active ? 'Deactivate' : 'Reactivate';
  return (
    <ActionButton
      title={title}
      label={`${title} ${name}`}
      question={
        item.active && {
          title: `Deactivate ${name}?`,
          message: consequence,
          yes: 'Deactivate',
          danger: true,
        }
      }
      action={() => call(callable, { id: item.id, active: !item.active })}
    />
  );
}
