import { FARMS, FEEDINGS } from '../../../../functions/domain/documents.js';
import Card from '../../../components/Card.jsx';
import Figures from '../../../components/Figures.jsx';
import ChoiceField from '../../../components/form/ChoiceField.jsx';
import DateTimePair from '../../../components/form/DateTimePair.jsx';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import Notice from '../../../components/Notice.jsx';
import LockedNotice from '../../../components/work/LockedNotice.jsx';
import { feedingFigures } from '../../../components/work/RecordCard.jsx';
import { YES_OR_NO } from '../../../constants/labels.js';
import { useFeedingForm } from '../../../hooks/worker/useFeedingForm.js';
import { useRecord } from '../../../hooks/worker/useWorkerStore.js';
import { dotted, farmName, feedingKind } from '../../../utils/describe.js';
import MissingRecordScreen from '../MissingRecordScreen.jsx';
import PauseList from './PauseList.jsx';

function FeedingForm({ record }) {
  const { form, preview, isSummary, clockWentBack } = useFeedingForm(record);
  const farm = useRecord(FARMS, record.farmId);
  const field = (name) => ({ ...form.field(name), disabled: record.locked });

  return (
    <Screen
      title={isSummary ? 'Summary' : 'Feeding record'}
      subtitle={dotted(feedingKind(record), farmName(farm))}
      footer={!record.locked && <SubmitButton form={form} />}
    >
      <LockedNotice record={record} />
      <Notice
        tone="waiting"
        text={
          clockWentBack && "This phone's clock was set back while the timer ran. Check the times."
        }
      />
      <Card>
        <Figures figures={preview ? feedingFigures(preview) : { Minutes: '–' }} />
      </Card>
      <DateTimePair
        left={{ label: 'Start date', mode: 'date', ...field('startDate') }}
        right={{ label: 'Start time', mode: 'time', ...field('startTime') }}
      />
      <DateTimePair
        left={{ label: 'End date', mode: 'date', ...field('endDate') }}
        right={{ label: 'End time', mode: 'time', ...field('endTime') }}
      />
      {record.isContractFeeding && (
        <ChoiceField label="Mixed silage pit" options={YES_OR_NO} {...field('mixedSilagePit')} />
      )}
      <TextField label="Note" multiline {...field('note')} />
      <PauseList record={preview} />
    </Screen>
  );
}

export default function FeedingRecordScreen({ route }) {
  const record = useRecord(FEEDINGS, route.params.recordId);
  return record ? <FeedingForm record={record} /> : <MissingRecordScreen />;
}
