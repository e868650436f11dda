import { overlapsAnother } from '../../../../functions/domain/schedule.js';
import CardList from '../../../components/CardList.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { slowestOf, usePagedQueries } from '../../../hooks/planner/useLiveQueries.js';
import PlannedEntryCard from './PlannedEntryCard.jsx';

export default function PlannedEntryList({ query, withDate, ...props }) {
  const directory = useDirectory();
  const page = usePagedQueries([query]);
  return (
    <CardList
      {...page}
      load={slowestOf(directory.load, page.load)}
      renderItem={({ item }) => (
        <PlannedEntryCard
          entry={item}
          withDate={withDate}
          overlaps={overlapsAnother(item, page.items)}
        />
      )}
      {...props}
    />
  );
}
