import { FEEDINGS } from '../../../../functions/domain/documents.js';
import { isTiming } from '../../../../functions/domain/feeding.js';
import Button from '../../../components/Button.jsx';
import CardList from '../../../components/CardList.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import { usePrompts } from '../../../hooks/usePrompts.js';
import { useAccount } from '../../../hooks/useServices.js';
import { useSignOut } from '../../../hooks/worker/useSignOut.js';
import { useWorkerState, useWorkerStore } from '../../../hooks/worker/useWorkerStore.js';
import { recordsOf } from '../../../sync/tables.js';
import { counted } from '../../../utils/describe.js';
import NameCard from './NameCard.jsx';
import RejectedCard from './RejectedCard.jsx';
import SyncCard from './SyncCard.jsx';

const signOutWarning = ({ waiting, tables }) =>
  [
    waiting.length > 0 &&
      `${counted(waiting.length, 'action')} will wait on this phone until you sign in here again.`,
    recordsOf(tables, FEEDINGS).some(isTiming) &&
      'Your timer is still on, and signing out does not stop it.',
    'Signing in needs a connection.',
  ]
    .filter(Boolean)
    .join(' ');

export default function WorkerProfileScreen() {
  const { user } = useAccount();
  const store = useWorkerStore();
  const { confirm } = usePrompts();
  const signOut = useSignOut();
  const rejected = useWorkerState((state) => state.rejected);

  async function onSignOut() {
    const message = signOutWarning(store.state.getState());
    if (!(await confirm({ title: 'Sign out?', message, yes: 'Yes, sign out', danger: true })))
      return;
    await store.close();
    await signOut();
  }

  return (
    <Screen title="Profile" holdsList>
      <CardList
        items={rejected}
        renderItem={({ item }) => <RejectedCard rejection={item} allRejected={rejected} />}
        header={
          <>
            <NameCard user={user} />
            <SyncCard />
            <Button title="Sign out" kind="plain" icon="log-out-outline" onPress={onSignOut} />
            {rejected.length > 0 && (
              <SectionTitle title="Rejected actions" aside={rejected.length} />
            )}
          </>
        }
      />
    </Screen>
  );
}
