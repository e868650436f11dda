import { useMemo } from 'react';
import { cowsOf } from '../../../../functions/domain/documents.js';
import { tallyCows } from '../../../../functions/domain/trimming.js';
import Screen from '../../../components/frame/Screen.jsx';
import CowList from '../../../components/work/CowList.jsx';
import RecordCard from '../../../components/work/RecordCard.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { useLiveQueries } from '../../../hooks/planner/useLiveQueries.js';
import { personName } from '../../../utils/describe.js';

export default function SessionCowsScreen({ route }) {
  const { session } = route.params;
  const { users, farms } = useDirectory();
  const { lists, load } = useLiveQueries([{ path: cowsOf(session.id) }]);
  const [rows] = lists;
  const cows = useMemo(() => [...rows].sort((a, b) => a.recordedAt - b.recordedAt), [rows]);

  const header = (
    <RecordCard
      record={{ ...session, ...(load.status === 'ready' && tallyCows(cows)) }}
      farm={farms.get(session.farmId)}
      workerName={personName(users.get(session.workerId))}
    />
  );

  return (
    <Screen title="Trimming session" holdsList>
      <CowList cows={cows} load={load} header={header} />
    </Screen>
  );
}
