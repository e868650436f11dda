import { useAccount } from '../hooks/useServices.js';
import DeactivatedScreen from '../screens/Auth/DeactivatedScreen.jsx';
import PlannerNavigator from './PlannerNavigator.jsx';
import SignInNavigator from './SignInNavigator.jsx';
import WorkerNavigator from './WorkerNavigator.jsx';

export default function AccountNavigator() {
  const { ready, user } = useAccount();
  if (!ready) return null;
  if (!user) return <SignInNavigator />;
  if (!user.active) return <DeactivatedScreen />;
  const RoleNavigator = user.role === 'planner' ? PlannerNavigator : WorkerNavigator;
  return <RoleNavigator key={user.id} userId={user.id} />;
}
