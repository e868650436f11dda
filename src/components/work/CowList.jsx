import { memo, useCallback, useMemo } from 'react';
import { repeatedRowIds } from '../../../functions/domain/trimming.js';
import { describeTreatment } from '../../utils/describe.js';
import Card from '../Card.jsx';
import CardList from '../CardList.jsx';
import EmptyState from '../EmptyState.jsx';

const CowCard = memo(function CowCard({ cow, repeated, onOpen }) {
  return (
    <Card
      title={cow.cowId}
      lines={[describeTreatment(cow), cow.note]}
      badges={[repeated && { label: 'Recorded twice', tone: 'error' }]}
      onPress={onOpen && (() => onOpen(cow))}
    />
  );
});

const EMPTY = (
  <EmptyState icon="footsteps-outline" title="No cows yet" hint="Each saved cow appears here." />
);

/** `cows` come oldest first, and show newest first. */
export default function CowList({ cows, onOpen, ...props }) {
  const items = useMemo(() => [...cows].reverse(), [cows]);
  const repeats = useMemo(() => repeatedRowIds(cows), [cows]);
  const renderItem = useCallback(
    ({ item }) => <CowCard cow={item} repeated={repeats.has(item.id)} onOpen={onOpen} />,
    [repeats, onOpen],
  );
  return <CardList items={items} renderItem={renderItem} empty={EMPTY} windowSize={3} {...props} />;
}
