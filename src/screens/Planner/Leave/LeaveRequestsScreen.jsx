import { pendingLeave, settledLeave } from '../../../../functions/domain/queries.js';
import CardList from '../../../components/CardList.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import LeaveCard from '../../../components/work/LeaveCard.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { slowestOf, usePagedQueries } from '../../../hooks/planner/useLiveQueries.js';
import { personName } from '../../../utils/describe.js';

const section = (heading, { items }) => (items.length ? [{ id: heading, heading }, ...items] : []);

export default function LeaveRequestsScreen({ navigation }) {
  const directory = useDirectory();
  const pending = usePagedQueries([pendingLeave()]);
  const settled = usePagedQueries([settledLeave()]);

  const renderItem = ({ item }) =>
    item.heading ? (
      <SectionTitle title={item.heading} />
    ) : (
      <LeaveCard
        request={item}
        workerName={personName(directory.users.get(item.workerId))}
        onPress={() => navigation.navigate('LeaveDecision', { request: item })}
      />
    );

  return (
    <Screen title="Leave requests" holdsList>
      <CardList
        items={[
          ...section('To decide', pending),
          ...(pending.loadMore ? [] : section('Closed', settled)),
        ]}
        load={slowestOf(directory.load, pending.load, settled.load)}
        loadMore={pending.loadMore ?? settled.loadMore}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="sunny-outline"
            title="No leave requests"
            hint="What workers ask for appears here."
          />
        }
      />
    </Screen>
  );
}
