import AddressScreen from '../screens/Auth/AddressScreen.jsx';
import CodeScreen from '../screens/Auth/CodeScreen.jsx';
import StackNavigator from './StackNavigator.jsx';

export default function SignInNavigator() {
  return <StackNavigator screens={{ Address: AddressScreen, Code: CodeScreen }} />;
}
