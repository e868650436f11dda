import { openStoredCopies } from '../../sync/storedCopies.js';
import { useServices } from '../useServices.js';

/** Signs out and drops this user's copies. Unsent work stays for when they are back. */
export function useSignOut() {
  const { account, storage, report } = useServices();
  return async () => {
    const copies = openStoredCopies({ storage, userId: account.state.getState().user.id });
    await copies.dropAll().catch((error) => report('sign out', error));
    await account.signOut();
  };
}
