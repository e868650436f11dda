import { useMemo } from 'react';
import { FARMS, FEEDINGS, SESSIONS } from '../../../functions/domain/documents.js';
import { recordsByWeek } from '../../../functions/domain/records.js';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/frame/Screen.jsx';
import SectionTitle from '../../components/SectionTitle.jsx';
import RecordCard from '../../components/work/RecordCard.jsx';
import { routeTo } from '../../hooks/worker/useEntryWork.js';
import { useRecords, useTable } from '../../hooks/worker/useWorkerStore.js';
import { counted, dotted } from '../../utils/describe.js';
import { formatHours, formatWeek } from '../../utils/formatTime.js';
import HistoryList from './HistoryList.jsx';

const withWeekRows = (all) =>
  recordsByWeek(all).flatMap(({ monday, minutes, cows, records }) => [
    {
      id: monday,
      week: {
        title: formatWeek(monday),
        aside: dotted(formatHours(minutes), counted(cows, 'cow')),
      },
    },
    ...records,
  ]);

export default function WorkLogScreen({ navigation }) {
  const farms = useTable(FARMS);
  const sessions = useRecords(SESSIONS);
  const feedings = useRecords(FEEDINGS);
  const rows = useMemo(() => withWeekRows([...sessions, ...feedings]), [sessions, feedings]);

  const renderItem = ({ item }) =>
    item.week ? (
      <SectionTitle {...item.week} />
    ) : (
      <RecordCard
        record={item}
        farm={farms.get(item.farmId)}
        onPress={() => navigation.navigate(...routeTo(item))}
      />
    );

  return (
    <Screen title="Work log" holdsList>
      <HistoryList
        items={rows}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="reader-outline"
            title="No work recorded"
            hint='Tap "Start work" on an entry in your schedule.'
          />
        }
      />
    </Screen>
  );
}
