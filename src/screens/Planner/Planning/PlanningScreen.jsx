import { entriesOnDay, unacknowledgedEntries } from '../../../../functions/domain/queries.js';
import AddButton from '../../../components/AddButton.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import WeekStrip from '../../../components/WeekStrip.jsx';
import { useWaitingCount } from '../../../hooks/planner/useWaitingCount.js';
import { useChosenDay } from '../../../hooks/useChosenDay.js';
import { counted } from '../../../utils/describe.js';
import EmptyDay from './EmptyDay.jsx';
import OnLeaveNotice from './OnLeaveNotice.jsx';
import PlannedEntryList from './PlannedEntryList.jsx';

export default function PlanningScreen({ navigation }) {
  const day = useChosenDay();
  const { date } = day;
  const changes = useWaitingCount(unacknowledgedEntries());

  const header = (
    <>
      {changes && (
        <Button
          title={`Review ${counted(changes, 'change')} by workers`}
          icon="notifications-outline"
          kind="plain"
          size="small"
          onPress={() => navigation.navigate('Changes')}
        />
      )}
      <OnLeaveNotice date={date} />
    </>
  );

  return (
    <Screen title="Planning" headerExtra={<WeekStrip {...day} />} holdsList>
      <PlannedEntryList query={entriesOnDay({ date })} header={header} empty={<EmptyDay />} />
      <AddButton label="Add entry" onPress={() => navigation.navigate('PlannedEntry', { date })} />
    </Screen>
  );
}
