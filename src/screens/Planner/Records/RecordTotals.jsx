import { timeOf } from '../../../../functions/domain/calendar.js';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import CardList from '../../../components/CardList.jsx';
import DetailRow from '../../../components/DetailRow.jsx';
import Figures from '../../../components/Figures.jsx';
import { LATE_BADGE } from '../../../constants/labels.js';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { slowestOf } from '../../../hooks/planner/useLiveQueries.js';
import { useRecordTotals } from '../../../hooks/planner/useRecordTotals.js';
import { farmName } from '../../../utils/describe.js';
import { formatHours } from '../../../utils/formatTime.js';
import { alphabetical } from '../../../utils/search.js';

const MINUTE_LABELS = {
  plainMinutes: 'Feeding',
  mixedPitMinutes: 'Contract, mixed pit',
  unmixedPitMinutes: 'Contract, no mixed pit',
};

function FarmTotals({ farm, late, cows, blocks, bandaged, ...minutes }) {
  return (
    <Card
      title={farmName(farm)}
      lines={[farm?.town, late && 'Not in the locked totals. Lock the period again to add it.']}
      badges={[late && LATE_BADGE]}
    >
      {cows > 0 && <Figures figures={{ Cows: cows, Blocks: blocks, Bandaged: bandaged }} />}
      {Object.entries(MINUTE_LABELS)
        .filter(([name]) => minutes[name] > 0)
        .map(([name, label]) => (
          <DetailRow
            key={name}
            label={label}
            value={`${minutes[name]} min (${formatHours(minutes[name])})`}
          />
        ))}
    </Card>
  );
}

export default function RecordTotals({ filter, ...props }) {
  const directory = useDirectory();
  const { totals, load } = useRecordTotals(filter);

  const rowsOf = (sums = [], late) =>
    sums
      .filter(({ cows, minutes }) => cows + minutes > 0)
      .map((sum) => ({
        ...sum,
        id: `${sum.farmId}/${late}`,
        farm: directory.farms.get(sum.farmId),
        late,
      }));
  const rows = [...rowsOf(totals?.farms, false), ...rowsOf(totals?.lateFarms, true)];

  return (
    <CardList
      items={alphabetical(rows, (row) => `${farmName(row.farm)} ${row.id}`)}
      load={slowestOf(directory.load, load)}
      renderItem={({ item }) => <FarmTotals {...item} />}
      footer={
        totals && (
          <Button
            title={`Counted at ${timeOf(totals.countedAt)}. Count again`}
            kind="plain"
            size="small"
            onPress={load.retry}
          />
        )
      }
      {...props}
    />
  );
}
