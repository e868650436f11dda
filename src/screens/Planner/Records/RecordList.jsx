import { useNavigation } from '@react-navigation/native';
import { filteredRecords, lockedPeriodsSince } from '../../../../functions/domain/queries.js';
import { arrivedAfterLock, isSession, newestFirst } from '../../../../functions/domain/records.js';
import CardList from '../../../components/CardList.jsx';
import RecordCard from '../../../components/work/RecordCard.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import {
  slowestOf,
  useLiveQueries,
  usePagedQueries,
} from '../../../hooks/planner/useLiveQueries.js';
import { personName } from '../../../utils/describe.js';

export default function RecordList({ filter, ...props }) {
  const navigation = useNavigation();
  const directory = useDirectory();
  const page = usePagedQueries(filteredRecords(filter), newestFirst);
  const locks = useLiveQueries([lockedPeriodsSince(filter)]);

  const renderItem = ({ item: record }) => (
    <RecordCard
      record={record}
      farm={directory.farms.get(record.farmId)}
      workerName={personName(directory.users.get(record.workerId))}
      late={arrivedAfterLock(record, locks.lists[0])}
      onPress={
        isSession(record)
          ? () => navigation.navigate('SessionCows', { session: record })
          : undefined
      }
    />
  );

  return (
    <CardList
      {...page}
      load={slowestOf(directory.load, page.load, locks.load)}
      renderItem={renderItem}
      {...props}
    />
  );
}
