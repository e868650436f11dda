import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import AddButton from '../../../components/AddButton.jsx';
import Card from '../../../components/Card.jsx';
import CardList from '../../../components/CardList.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import ChipRow from '../../../components/form/ChipRow.jsx';
import TextBox from '../../../components/form/TextBox.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import { optionsFrom, ROLE_LABELS } from '../../../constants/labels.js';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { alphabetical, searchIn } from '../../../utils/search.js';
import ActiveSwitch from './ActiveSwitch.jsx';

const badgesOf = ({ active }) => [!active && { label: 'deactivated', tone: 'neutral' }];

function PersonCard({ item }) {
  return (
    <Card
      lead={ROLE_LABELS[item.role]}
      title={item.fullName}
      lines={[item.email]}
      badges={badgesOf(item)}
    >
      <ActiveSwitch
        callable="setUserActive"
        item={item}
        name={item.fullName}
        consequence="They lose access at once. Their records stay."
      />
    </Card>
  );
}

function FarmCard({ item }) {
  const navigation = useNavigation();
  return (
    <Card
      title={item.name}
      lines={[item.town, item.notes]}
      badges={badgesOf(item)}
      onPress={() => navigation.navigate('Farm', { farm: item })}
    >
      <ActiveSwitch
        callable="setFarmActive"
        item={item}
        name={item.name}
        consequence="It takes no new entries. Existing ones can still be worked."
      />
    </Card>
  );
}

const LISTS = {
  users: {
    Row: PersonCard,
    textOf: (user) => `${user.fullName} ${user.email}`,
    addLabel: 'Add person',
    addScreen: 'NewPerson',
    empty: {
      icon: 'people-outline',
      title: 'No people found',
      hint: 'Tap + to add a worker or planner.',
    },
  },
  farms: {
    Row: FarmCard,
    textOf: (farm) => `${farm.name} ${farm.town}`,
    addLabel: 'Add farm',
    addScreen: 'Farm',
    empty: { icon: 'home-outline', title: 'No farms found', hint: 'Tap + to add a client farm.' },
  },
};
const CHOICES = optionsFrom({ users: 'People', farms: 'Farms' });

export default function AdminScreen({ navigation }) {
  const directory = useDirectory();
  const [{ shown, search }, setView] = useState({ shown: 'users', search: '' });
  const { Row, textOf, addLabel, addScreen, empty } = LISTS[shown];
  const table = directory[shown];
  const find = useMemo(
    () => searchIn(alphabetical([...table.values()], textOf), textOf),
    [table, textOf],
  );

  const header = (
    <>
      <ChipRow
        label="Show"
        compact
        options={CHOICES}
        value={shown}
        onChange={(chosen) => setView({ shown: chosen, search: '' })}
      />
      <TextBox
        label="Search"
        placeholder="Search"
        autoCorrect={false}
        value={search}
        onChange={(typed) => setView({ shown, search: typed })}
      />
    </>
  );

  return (
    <Screen title="Admin" holdsList>
      <CardList
        items={find(search)}
        load={directory.load}
        renderItem={({ item }) => <Row item={item} />}
        header={header}
        empty={<EmptyState {...empty} />}
      />
      <AddButton label={addLabel} onPress={() => navigation.navigate(addScreen, {})} />
    </Screen>
  );
}
