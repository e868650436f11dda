import { useNavigation } from '@react-navigation/native';
import { awaitsAcknowledgement } from '../../../../functions/domain/schedule.js';
import ActionButton from '../../../components/ActionButton.jsx';
import EntryCard from '../../../components/work/EntryCard.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { useServices } from '../../../hooks/useServices.js';
import { dotted, farmName, personName } from '../../../utils/describe.js';

export default function PlannedEntryCard({ entry, ...props }) {
  const navigation = useNavigation();
  const { call } = useServices();
  const { users, farms } = useDirectory();
  const { id, workerRevision } = entry;
  const farm = farms.get(entry.farmId);
  const changed = awaitsAcknowledgement(entry);

  return (
    <EntryCard
      entry={entry}
      changed={changed}
      title={personName(users.get(entry.workerId))}
      lines={[dotted(farmName(farm), farm?.town), entry.note]}
      onPress={() => navigation.navigate('PlannedEntry', { entry })}
      {...props}
    >
      {changed && (
        <ActionButton
          title="Acknowledge"
          icon="checkmark"
          action={() => call('acknowledgeEntry', { id, workerRevision })}
        />
      )}
    </EntryCard>
  );
}
