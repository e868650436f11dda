import { useState } from 'react';
import { isSession, periodSchema } from '../../../../functions/domain/records.js';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import CardList from '../../../components/CardList.jsx';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import Notice from '../../../components/Notice.jsx';
import { STATUS_BADGES } from '../../../constants/labels.js';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { useForm } from '../../../hooks/useForm.js';
import { useServices } from '../../../hooks/useServices.js';
import { counted, dotted, farmName, personName } from '../../../utils/describe.js';
import { formatDay, formatDays } from '../../../utils/formatTime.js';
import PeriodFields from './PeriodFields.jsx';

function LockResult({ from, to, lockedCount, skipped }) {
  const { users, farms } = useDirectory();
  const renderItem = ({ item }) => (
    <Card
      lead={dotted(formatDay(item.date), isSession(item) ? 'Trimming session' : 'Feeding timer')}
      title={personName(users.get(item.workerId))}
      lines={[farmName(farms.get(item.farmId))]}
      badges={[STATUS_BADGES[item.status]]}
    />
  );
  const header = (
    <>
      <Notice
        tone="good"
        icon="lock-closed"
        text={`${counted(lockedCount, 'record')} locked for ${formatDays(from, to)}`}
      />
      {skipped.length > 0 && (
        <AppText>{`Skipped ${counted(skipped.length, 'unfinished record')}. Lock again once the work is finished.`}</AppText>
      )}
    </>
  );
  return <CardList items={skipped} renderItem={renderItem} header={header} />;
}

export default function LockPeriodScreen({ navigation, route }) {
  const { call } = useServices();
  const [result, setResult] = useState(null);
  const form = useForm({
    initialValues: route.params,
    schema: periodSchema,
    onSubmit: async (period) => setResult({ ...period, ...(await call('lockPeriod', period)) }),
  });

  if (result) {
    return (
      <Screen
        title="Period locked"
        footer={<Button title="Done" onPress={navigation.goBack} />}
        holdsList
      >
        <LockResult {...result} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Lock period"
      footer={<SubmitButton form={form} title="Lock for all farms and workers" />}
    >
      <PeriodFields form={form} />
      <AppText>
        This locks the finished records of all farms and all workers, whatever the filter. Both
        dates are included. Running timers and open sessions are skipped.
      </AppText>
      <Notice
        tone="waiting"
        text="Workers can no longer change a locked record, and there is no unlock."
      />
    </Screen>
  );
}
