import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import { STATUS_BADGES } from '../../../constants/labels.js';
import { palette, space, tones } from '../../../constants/theme.js';
import { formatMoment } from '../../../utils/formatTime.js';
import RunningClock from './RunningClock.jsx';

const NOT_STARTED = { label: 'not started', tone: 'neutral' };

function ClockFace({ record, entry }) {
  return (
    <Card>
      <View style={styles.face}>
        <Badge {...(record ? (STATUS_BADGES[record.status] ?? STATUS_BADGES.done) : NOT_STARTED)} />
        <RunningClock
          record={record}
          role="timer"
          variant="clock"
          color={record?.status === 'paused' ? tones.waiting.text : palette.forest}
          maxFontSizeMultiplier={1.1}
        />
        <AppText color={palette.muted} centered>
          {record
            ? `Started ${formatMoment(record.startAt)}`
            : `Planned ${entry.startTime}–${entry.endTime}`}
        </AppText>
      </View>
    </Card>
  );
}

export default memo(ClockFace);

const styles = StyleSheet.create({
  face: { alignItems: 'center', gap: space.s, paddingVertical: space.s },
});
