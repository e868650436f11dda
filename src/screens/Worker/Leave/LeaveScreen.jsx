import { LEAVE } from '../../../../functions/domain/documents.js';
import Button from '../../../components/Button.jsx';
import ActionButton from '../../../components/ActionButton.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import LeaveCard from '../../../components/work/LeaveCard.jsx';
import { useRecords, useWorkerStore } from '../../../hooks/worker/useWorkerStore.js';
import { withdrawLeave } from '../../../sync/commands/leaveCommands.js';
import { alphabetical } from '../../../utils/search.js';
import HistoryList from '../HistoryList.jsx';

export default function LeaveScreen({ navigation }) {
  const store = useWorkerStore();
  const requests = alphabetical(useRecords(LEAVE), (request) => request.startDate).reverse();

  const renderItem = ({ item: request }) => (
    <LeaveCard request={request}>
      {request.status === 'pending' && (
        <ActionButton
          title="Withdraw"
          question={{ title: 'Withdraw this request?', yes: 'Withdraw request', danger: true }}
          action={() => store.perform(withdrawLeave(request))}
        />
      )}
    </LeaveCard>
  );

  return (
    <Screen
      title="Leave"
      footer={
        <Button
          title="New request"
          icon="add"
          onPress={() => navigation.navigate('LeaveRequest')}
        />
      }
      holdsList
    >
      <HistoryList
        items={requests}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="sunny-outline"
            title="No leave requests"
            hint="Ask for days off here, and see what the office decides."
          />
        }
      />
    </Screen>
  );
}
