import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FARMS, FEEDINGS } from '../../../../functions/domain/documents.js';
import { isTiming } from '../../../../functions/domain/feeding.js';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import Notice from '../../../components/Notice.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { STATUS_BADGES } from '../../../constants/labels.js';
import { space, tones, touch } from '../../../constants/theme.js';
import { routeTo } from '../../../hooks/worker/useEntryWork.js';
import { useRecord, useRecords } from '../../../hooks/worker/useWorkerStore.js';
import { farmName } from '../../../utils/describe.js';
import RunningClock from './RunningClock.jsx';

function TimerBar({ record }) {
  const navigation = useNavigation();
  const name = farmName(useRecord(FARMS, record.farmId));
  const { label, tone } = STATUS_BADGES[record.status];
  const { text: color, fill } = tones[tone];
  return (
    <Touchable
      accessibilityHint="Opens the timer"
      onPress={() => navigation.navigate(...routeTo(record))}
      style={[styles.bar, { backgroundColor: fill }]}
    >
      <Icon name="timer-outline" color={color} />
      <AppText variant="strong" color={color} numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
      <RunningClock record={record} variant="digits" color={color} />
    </Touchable>
  );
}

/** One bar as a rule, and one more for each timer that another phone started offline. */
export default function TimerBars() {
  const timing = useRecords(FEEDINGS).filter(isTiming);
  return (
    <>
      <Notice
        text={timing.length > 1 && 'More than one timer is on. Stop each and check its times.'}
      />
      {timing.map((record) => (
        <TimerBar key={record.id} record={record} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: touch.glove,
    paddingHorizontal: space.l,
  },
  name: { flex: 1 },
});
