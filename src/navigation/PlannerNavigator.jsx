import { useEffect } from 'react';
import { pendingLeave, unacknowledgedEntries } from '../../functions/domain/queries.js';
import Badge from '../components/Badge.jsx';
import { HeaderExtrasContext } from '../components/frame/ScreenHeader.jsx';
import { DirectoryContext, useLoadDirectory } from '../hooks/planner/useDirectory.js';
import { useWaitingCount } from '../hooks/planner/useWaitingCount.js';
import { useOnline, useServices } from '../hooks/useServices.js';
import AdminScreen from '../screens/Planner/Admin/AdminScreen.jsx';
import FarmScreen from '../screens/Planner/Admin/FarmScreen.jsx';
import NewPersonScreen from '../screens/Planner/Admin/NewPersonScreen.jsx';
import LeaveDecisionScreen from '../screens/Planner/Leave/LeaveDecisionScreen.jsx';
import LeaveRequestsScreen from '../screens/Planner/Leave/LeaveRequestsScreen.jsx';
import ChangesScreen from '../screens/Planner/Planning/ChangesScreen.jsx';
import PlannedEntryScreen from '../screens/Planner/Planning/PlannedEntryScreen.jsx';
import PlanningScreen from '../screens/Planner/Planning/PlanningScreen.jsx';
import LockPeriodScreen from '../screens/Planner/Records/LockPeriodScreen.jsx';
import RecordsScreen from '../screens/Planner/Records/RecordsScreen.jsx';
import SessionCowsScreen from '../screens/Planner/Records/SessionCowsScreen.jsx';
import SignOutButton from '../screens/Planner/SignOutButton.jsx';
import StackNavigator from './StackNavigator.jsx';
import TabNavigator from './TabNavigator.jsx';

function PlannerTabs() {
  const changes = useWaitingCount(unacknowledgedEntries());
  const requests = useWaitingCount(pendingLeave());
  const tabs = [
    { name: 'Planning', icon: 'calendar', component: PlanningScreen, count: changes },
    { name: 'Leave requests', icon: 'sunny', component: LeaveRequestsScreen, count: requests },
    { name: 'Records', icon: 'reader', component: RecordsScreen },
    { name: 'Admin', icon: 'people', component: AdminScreen },
  ];
  return <TabNavigator tabs={tabs} />;
}

const SCREENS = {
  Tabs: PlannerTabs,
  Changes: ChangesScreen,
  PlannedEntry: PlannedEntryScreen,
  LeaveDecision: LeaveDecisionScreen,
  SessionCows: SessionCowsScreen,
  LockPeriod: LockPeriodScreen,
  NewPerson: NewPersonScreen,
  Farm: FarmScreen,
};

const OfflineBadge = () =>
  !useOnline() && <Badge label="Offline" tone="offline" icon="cloud-offline" />;
const HEADER_EXTRAS = { status: <OfflineBadge />, tabAction: <SignOutButton /> };

export default function PlannerNavigator({ userId }) {
  const { notices } = useServices();
  const directory = useLoadDirectory();
  const isConnected = directory.load.status === 'ready';

  useEffect(() => {
    if (isConnected) notices.subscribe(userId);
  }, [notices, userId, isConnected]);

  return (
    <DirectoryContext value={directory}>
      <HeaderExtrasContext value={HEADER_EXTRAS}>
        <StackNavigator screens={SCREENS} />
      </HeaderExtrasContext>
    </DirectoryContext>
  );
}
