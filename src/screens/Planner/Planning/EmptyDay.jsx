import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';

/** For a new agency this names the next thing to add. */
export default function EmptyDay() {
  const navigation = useNavigation();
  const { users, farms } = useDirectory();

  if (!farms.size) {
    return (
      <EmptyState
        icon="home-outline"
        title="Start with a farm"
        hint="Add a client farm, then a worker. After that you can plan."
      >
        <Button title="Add the first farm" onPress={() => navigation.navigate('Farm', {})} />
      </EmptyState>
    );
  }
  if (![...users.values()].some((user) => user.role === 'worker')) {
    return (
      <EmptyState
        icon="people-outline"
        title="Now add a worker"
        hint="They sign in with the address that you enter."
      >
        <Button title="Add the first worker" onPress={() => navigation.navigate('NewPerson')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="Nothing planned"
      hint="Tap + to plan work for this day."
    />
  );
}
