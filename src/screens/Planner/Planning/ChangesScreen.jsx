import { unacknowledgedEntries } from '../../../../functions/domain/queries.js';
import EmptyState from '../../../components/EmptyState.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import PlannedEntryList from './PlannedEntryList.jsx';

export default function ChangesScreen() {
  return (
    <Screen title="Changes by workers" subtitle="On any date, until acknowledged" holdsList>
      <PlannedEntryList
        query={unacknowledgedEntries()}
        withDate
        empty={
          <EmptyState
            icon="checkmark-done"
            title="All acknowledged"
            hint="New changes appear here."
          />
        }
      />
    </Screen>
  );
}
