import { monthOf, shiftDate, weekOf } from '../../../../functions/domain/calendar.js';
import ChipRow from '../../../components/form/ChipRow.jsx';
import DateTimePair from '../../../components/form/DateTimePair.jsx';
import { useToday } from '../../../hooks/useClock.js';

const before = (periodOf, date) => periodOf(shiftDate(periodOf(date).from, -1));

export default function PeriodFields({ form }) {
  const today = useToday();
  const periods = {
    'This week': weekOf(today),
    'Last week': before(weekOf, today),
    'This month': monthOf(today),
    'Last month': before(monthOf, today),
  };
  const names = Object.keys(periods);
  const { from, to } = form.values;

  return (
    <>
      <ChipRow
        label="Period"
        options={names.map((name) => ({ value: name, label: name.replace(' ', '\n') }))}
        value={names.find((name) => periods[name].from === from && periods[name].to === to)}
        onChange={(name) => form.change(periods[name])}
      />
      <DateTimePair
        mode="date"
        left={{ label: 'From', ...form.field('from') }}
        right={{ label: 'To', ...form.field('to') }}
      />
    </>
  );
}
