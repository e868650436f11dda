import { HeaderExtrasContext } from '../components/frame/ScreenHeader.jsx';
import { findUnsavedSummary } from '../hooks/worker/useFeedingTimer.js';
import { useOpenWorkerStore } from '../hooks/worker/useOpenWorkerStore.js';
import { WorkerStoreContext } from '../hooks/worker/useWorkerStore.js';
import FeedingRecordScreen from '../screens/Worker/Feeding/FeedingRecordScreen.jsx';
import FeedingTimerScreen from '../screens/Worker/Feeding/FeedingTimerScreen.jsx';
import TimerBars from '../screens/Worker/Feeding/TimerBars.jsx';
import LeaveRequestScreen from '../screens/Worker/Leave/LeaveRequestScreen.jsx';
import LeaveScreen from '../screens/Worker/Leave/LeaveScreen.jsx';
import SyncBadge from '../screens/Worker/Profile/SyncBadge.jsx';
import WorkerProfileScreen from '../screens/Worker/Profile/WorkerProfileScreen.jsx';
import EntryScreen from '../screens/Worker/Schedule/EntryScreen.jsx';
import ScheduleScreen from '../screens/Worker/Schedule/ScheduleScreen.jsx';
import CowScreen from '../screens/Worker/Trimming/CowScreen.jsx';
import TrimmingScreen from '../screens/Worker/Trimming/TrimmingScreen.jsx';
import WorkLogScreen from '../screens/Worker/WorkLogScreen.jsx';
import StackNavigator from './StackNavigator.jsx';
import TabNavigator from './TabNavigator.jsx';

const TABS = [
  { name: 'Schedule', icon: 'calendar', component: ScheduleScreen },
  { name: 'Leave', icon: 'sunny', component: LeaveScreen },
  { name: 'Work log', icon: 'reader', component: WorkLogScreen },
  { name: 'Profile', icon: 'person', component: WorkerProfileScreen },
];

const SCREENS = {
  Tabs: () => <TabNavigator tabs={TABS} aboveBar={<TimerBars />} />,
  Entry: EntryScreen,
  FeedingTimer: FeedingTimerScreen,
  FeedingRecord: FeedingRecordScreen,
  Trimming: TrimmingScreen,
  Cow: CowScreen,
  LeaveRequest: LeaveRequestScreen,
};

const HEADER_EXTRAS = { status: <SyncBadge /> };

function stateAtSummary({ id: recordId }) {
  const names = ['FeedingTimer', 'FeedingRecord'];
  return { routes: [{ name: 'Tabs' }, ...names.map((name) => ({ name, params: { recordId } }))] };
}

export default function WorkerNavigator({ userId }) {
  const store = useOpenWorkerStore(userId);
  if (!store) return null;

  const unsaved = findUnsavedSummary(store);
  return (
    <WorkerStoreContext value={store}>
      <HeaderExtrasContext value={HEADER_EXTRAS}>
        <StackNavigator screens={SCREENS} initialState={unsaved && stateAtSummary(unsaved)} />
      </HeaderExtrasContext>
    </WorkerStoreContext>
  );
}
