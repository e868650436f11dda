import { approvedLeaveOnDay } from '../../../../functions/domain/queries.js';
import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { slowestOf, useLiveQueries } from '../../../hooks/planner/useLiveQueries.js';
import { personName } from '../../../utils/describe.js';

export default function OnLeaveNotice({ date }) {
  const directory = useDirectory();
  const { lists, load } = useLiveQueries([approvedLeaveOnDay({ date })]);
  if (load.status === 'failed') {
    return (
      <Button
        title={'Could not load who is on leave.\nTry again'}
        kind="danger"
        size="small"
        onPress={load.retry}
      />
    );
  }
  if (slowestOf(load, directory.load).status !== 'ready' || !lists[0].length) return null;

  const names = lists[0].map(
    ({ workerId, halfDay }) =>
      personName(directory.users.get(workerId)) + (halfDay ? ' (half day)' : ''),
  );
  return <Notice tone="waiting" icon="sunny" text={`On leave: ${names.join(', ')}`} />;
}
