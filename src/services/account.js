import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { USERS } from '../../functions/domain/documents.js';
import { Refusal } from '../../functions/domain/refusal.js';

const KEY = 'byrehand.v1.account';

function codeFailure({ failure, triesLeft }) {
  if (failure === 'expired') return 'This code has expired. Ask for a new one.';
  if (triesLeft === 0) return 'No tries left for this code. Ask for a new one.';
  return `Wrong code. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
}

/**
 * Who is signed in: `state.user` is `{ id, role, fullName, active }` or null. It is remembered
 * beside Firebase's own sign-in, which at start-up waits on the network before it says anything.
 */
export function createAccount({ auth, database, secureStorage, call, report }) {
  const state = createStore(() => ({ ready: false, user: null, expired: false }));
  let stopWatching;

  function setUser(user, expired = false) {
    state.setState({ user, expired });
    const stored = user
      ? secureStorage.setItem(KEY, JSON.stringify(user))
      : secureStorage.removeItem(KEY);
    return stored.catch((error) => report('store account', error));
  }

  function watchProfile({ id, role }) {
    stopWatching?.();
    stopWatching = database.watchDocument(
      USERS,
      id,
      (profile) => setUser({ id, role, fullName: profile?.fullName, active: !!profile?.active }),
      (error) => report('watch profile', error),
    );
  }

  function forget(expired) {
    stopWatching?.();
    return setUser(null, expired);
  }

  async function restore() {
    const remembered = await secureStorage
      .getItem(KEY)
      .then(JSON.parse)
      .catch((error) => report('read account', error));
    state.setState({ ready: true, user: remembered?.id ? remembered : null });

    onAuthStateChanged(auth, (signedIn) => {
      const { user } = state.getState();
      if (!user) return;
      if (signedIn?.uid === user.id) watchProfile(user);
      else forget(true);
    });
  }
  restore();

  return {
    state,
    requestCode: (email) => call('requestCode', { email }),

    async signIn(email, code) {
      const { token, fullName, ...failure } = await call('verifyCode', { email, code });
      if (!token) throw new Refusal(codeFailure(failure), { field: 'code' });
      const credential = await signInWithCustomToken(auth, token).catch((error) => {
        if (error.code !== 'auth/network-request-failed') throw error;
        throw new Refusal('Connection needed. Find a signal and ask for a new code.');
      });
      const { claims } = await credential.user.getIdTokenResult();
      const user = { id: credential.user.uid, role: claims.role, fullName, active: true };
      await setUser(user);
      watchProfile(user);
    },

    async signOut() {
      await forget(false);
      await signOut(auth);
    },
  };
}
