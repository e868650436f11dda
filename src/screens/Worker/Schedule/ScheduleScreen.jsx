import { useMemo } from 'react';
import { mondayOf } from '../../../../functions/domain/calendar.js';
import { ENTRIES, FARMS } from '../../../../functions/domain/documents.js';
import { overlapsAnother } from '../../../../functions/domain/schedule.js';
import AddButton from '../../../components/AddButton.jsx';
import CardList from '../../../components/CardList.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import WeekStrip from '../../../components/WeekStrip.jsx';
import EntryCard from '../../../components/work/EntryCard.jsx';
import { useChosenDay } from '../../../hooks/useChosenDay.js';
import { useLoadedSince } from '../../../hooks/worker/useLoadedSince.js';
import { useRefresh } from '../../../hooks/worker/useRefresh.js';
import { useRecords, useTable } from '../../../hooks/worker/useWorkerStore.js';
import { farmName } from '../../../utils/describe.js';
import { alphabetical } from '../../../utils/search.js';
import WorkButton from './WorkButton.jsx';

export default function ScheduleScreen({ navigation }) {
  const day = useChosenDay();
  const { date } = day;
  const load = useLoadedSince(mondayOf(date));
  const refresh = useRefresh();
  const farms = useTable(FARMS);
  const all = useRecords(ENTRIES);
  const entries = useMemo(
    () =>
      alphabetical(
        all.filter((entry) => entry.date === date),
        (entry) => entry.startTime,
      ),
    [all, date],
  );

  const renderItem = ({ item: entry }) => (
    <EntryCard
      entry={entry}
      title={farmName(farms.get(entry.farmId))}
      lines={[farms.get(entry.farmId)?.town, entry.note]}
      overlaps={overlapsAnother(entry, entries)}
      onPress={() => navigation.navigate('Entry', { entry, date })}
    >
      <WorkButton entry={entry} />
    </EntryCard>
  );

  return (
    <Screen title="Schedule" headerExtra={<WeekStrip {...day} />} holdsList>
      <CardList
        key={date}
        items={entries}
        renderItem={renderItem}
        load={entries.length ? undefined : load}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="Nothing planned"
            hint="Tap + to add work for this day."
          />
        }
        {...refresh}
      />
      <AddButton label="Add entry" onPress={() => navigation.navigate('Entry', { date })} />
    </Screen>
  );
}
