import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';

// Now and then the emulator garbles the gRPC stream of a Node client's listeners. The SDK then
// backs off for a minute, or waits for the rest of a message that never comes. Only then are
// clients reconnected, so a phone that ignores its listeners still fails its test.

const PATIENCE_MS = 10_000;

const reconnect = (firestore) =>
  Promise.allSettled([disableNetwork, enableNetwork].map(async (turn) => turn(firestore)));

function probe(firestore) {
  const timer = setTimeout(reconnect, PATIENCE_MS, firestore).unref();
  const answered = () => clearTimeout(timer);
  getDocFromServer(doc(firestore, 'probe/probe')).then(answered, answered);
}

export function repairGarbledStreams(clients) {
  setInterval(() => clients.forEach(probe), PATIENCE_MS).unref();
  for (const level of ['warn', 'error']) {
    const print = console[level];
    console[level] = (...parts) => {
      if (!String(parts[0]).includes('@firebase/firestore')) print(...parts);
      else if (String(parts[1]).includes('Using maximum backoff delay')) clients.forEach(reconnect);
    };
  }
}
