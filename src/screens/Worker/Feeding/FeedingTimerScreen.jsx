import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Columns from '../../../components/Columns.jsx';
import ChoiceField from '../../../components/form/ChoiceField.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import Notice from '../../../components/Notice.jsx';
import { YES_OR_NO } from '../../../constants/labels.js';
import { useSettling } from '../../../hooks/useSettling.js';
import { routeTo } from '../../../hooks/worker/useEntryWork.js';
import { useFeedingTimer } from '../../../hooks/worker/useFeedingTimer.js';
import { dotted, farmName, feedingKind } from '../../../utils/describe.js';
import MissingRecordScreen from '../MissingRecordScreen.jsx';
import ClockFace from './ClockFace.jsx';
import PauseList from './PauseList.jsx';

export default function FeedingTimerScreen({ navigation, route }) {
  const timer = useFeedingTimer(route.params);
  const { record, entry, farm, refusal } = timer;
  const status = record?.status ?? 'idle';
  const big = { size: 'huge', disabled: useSettling(status) };
  if (!record && !entry) return <MissingRecordScreen />;

  const pitError = refusal?.field === 'mixedSilagePit' ? refusal.message : undefined;
  const footer = (
    <>
      <Notice text={!pitError && refusal?.message} />
      <Columns>
        {status === 'idle' && <Button title="Start" icon="play" onPress={timer.start} {...big} />}
        {status === 'running' && (
          <Button title="Pause" icon="pause" kind="plain" onPress={timer.pause} {...big} />
        )}
        {status === 'paused' && (
          <Button title="Resume" icon="play" onPress={timer.resume} {...big} />
        )}
        {status === 'stopped' ? (
          <Button title="View record" onPress={() => navigation.replace(...routeTo(record))} />
        ) : (
          record && <Button title="Stop" icon="stop" kind="dark" onPress={timer.stop} {...big} />
        )}
      </Columns>
    </>
  );

  return (
    <Screen
      title={farmName(farm)}
      subtitle={dotted(feedingKind(timer), farm?.town)}
      footer={footer}
    >
      <ClockFace record={record} entry={entry} />
      {timer.isContractFeeding && (
        <ChoiceField
          label="Mixed silage pit"
          options={YES_OR_NO}
          value={timer.pitAnswer}
          onChange={timer.answerPit}
          error={pitError}
        />
      )}
      <PauseList record={record} />
      <Notice tone="planned" icon="information-circle" text={dotted(entry?.note, farm?.notes)} />
      <AppText variant="caption" centered>
        The timer keeps its time with the app closed, and without a signal.
      </AppText>
    </Screen>
  );
}
