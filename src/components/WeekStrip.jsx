import { StyleSheet, View } from 'react-native';
import { mondayOf, shiftDate } from '../../functions/domain/calendar.js';
import { palette, radius, space, touch } from '../constants/theme.js';
import { dotted } from '../utils/describe.js';
import { formatDate, formatWeek } from '../utils/formatTime.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import Touchable from './Touchable.jsx';
import steady from './steady.jsx';

function Day({ day, chosen, isToday, onChoose }) {
  const text = { centered: true, maxFontSizeMultiplier: 1.3 };
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={formatDate(day, 'EEEE d MMMM') + (isToday ? ', today' : '')}
      onPress={() => onChoose(day)}
      style={[styles.day, isToday && styles.today, chosen && styles.chosen]}
    >
      <AppText variant="caption" color={chosen ? palette.forest : palette.sage} {...text}>
        {formatDate(day, 'EEE')}
      </AppText>
      <AppText variant="button" color={chosen ? palette.forest : palette.card} {...text}>
        {formatDate(day, 'd')}
      </AppText>
    </Touchable>
  );
}

/** Made for the forest header. */
function WeekStrip({ date, today, onChoose }) {
  const monday = mondayOf(date);
  const days = Array.from({ length: 7 }, (_, offset) => shiftDate(monday, offset));
  const pager = (label, icon, weeks) => (
    <IconButton
      label={label}
      icon={icon}
      color={palette.lime}
      style={styles.pager}
      onPress={() => onChoose(shiftDate(date, 7 * weeks))}
    />
  );

  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <AppText color={palette.sage} style={styles.week}>
          {dotted(formatWeek(date), formatDate(date, 'MMM yyyy'))}
        </AppText>
        {date !== today && (
          <Touchable onPress={() => onChoose(today)} style={styles.toToday}>
            <AppText variant="strong" color={palette.lime}>
              Today
            </AppText>
          </Touchable>
        )}
        {pager('Previous week', 'chevron-back', -1)}
        {pager('Next week', 'chevron-forward', 1)}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.row}>
        {days.map((day) => (
          <Day
            key={day}
            day={day}
            chosen={day === date}
            isToday={day === today}
            onChoose={onChoose}
          />
        ))}
      </View>
    </View>
  );
}

export default steady(WeekStrip, 'onChoose');

const styles = StyleSheet.create({
  strip: { marginTop: -space.s, paddingHorizontal: space.m, paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  week: { flex: 1, paddingLeft: space.xs },
  pager: { width: touch.finger, height: touch.finger },
  toToday: { minHeight: touch.finger, justifyContent: 'center', paddingHorizontal: space.s },
  day: {
    flex: 1,
    minHeight: touch.glove,
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.forest,
  },
  today: { borderColor: palette.lime },
  chosen: { backgroundColor: palette.lime },
});
