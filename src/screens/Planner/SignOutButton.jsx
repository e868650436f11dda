import IconButton from '../../components/IconButton.jsx';
import { palette } from '../../constants/theme.js';
import { usePrompts } from '../../hooks/usePrompts.js';
import { useAccount, useServices } from '../../hooks/useServices.js';

export default function SignOutButton() {
  const { account, notices } = useServices();
  const { user } = useAccount();
  const { confirm } = usePrompts();

  async function signOut() {
    if (!(await confirm({ title: 'Sign out?', yes: 'Yes, sign out', danger: true }))) return;
    await notices.unsubscribe(user.id);
    await account.signOut();
  }

  return (
    <IconButton label="Sign out" icon="log-out-outline" color={palette.lime} onPress={signOut} />
  );
}
