import { useState } from 'react';
import { weekOf } from '../../../../functions/domain/calendar.js';
import Button from '../../../components/Button.jsx';
import Columns from '../../../components/Columns.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import ChipRow from '../../../components/form/ChipRow.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import { optionsFrom } from '../../../constants/labels.js';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { useToday } from '../../../hooks/useClock.js';
import { dotted } from '../../../utils/describe.js';
import { formatDays } from '../../../utils/formatTime.js';
import RecordFilterSheet from './RecordFilterSheet.jsx';
import RecordList from './RecordList.jsx';
import RecordTotals from './RecordTotals.jsx';

const VIEWS = optionsFrom({ list: 'Each record', totals: 'Totals by farm' });

export default function RecordsScreen({ navigation }) {
  const { users, farms } = useDirectory();
  const [filter, setFilter] = useState({ ...weekOf(useToday()), farmId: null, workerId: null });
  const [filtering, setFiltering] = useState(false);
  const [view, setView] = useState('list');
  const { from, to, farmId, workerId } = filter;
  const Body = view === 'list' ? RecordList : RecordTotals;

  function applyFilter(chosen) {
    setFilter(chosen);
    setFiltering(false);
  }

  const footer = (
    <Columns>
      <Button
        title="Filter"
        icon="funnel-outline"
        kind="plain"
        size="small"
        onPress={() => setFiltering(true)}
      />
      <Button
        title="Lock period"
        icon="lock-closed-outline"
        size="small"
        onPress={() => navigation.navigate('LockPeriod', { from, to })}
      />
    </Columns>
  );

  return (
    <Screen
      title="Records"
      subtitle={dotted(
        formatDays(from, to),
        farms.get(farmId)?.name,
        users.get(workerId)?.fullName,
      )}
      footer={footer}
      holdsList
    >
      <Body
        filter={filter}
        header={<ChipRow label="Show" compact options={VIEWS} value={view} onChange={setView} />}
        empty={
          <EmptyState
            icon="reader-outline"
            title="No records"
            hint="No work matches this period and filter."
          />
        }
      />
      {filtering && <RecordFilterSheet filter={filter} onDone={applyFilter} />}
    </Screen>
  );
}
