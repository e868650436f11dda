import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import BrandScreen from '../../components/frame/BrandScreen.jsx';
import { useSignOut } from '../../hooks/worker/useSignOut.js';

export default function DeactivatedScreen() {
  const signOut = useSignOut();
  return (
    <BrandScreen title="Account deactivated">
      <AppText>
        The office has deactivated your account. Any work that was not sent stays on this phone, and
        is sent if they reactivate it.
      </AppText>
      <Button title="Sign out" kind="plain" onPress={signOut} />
    </BrandScreen>
  );
}
