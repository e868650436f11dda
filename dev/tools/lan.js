import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK, PORTS } from '../project.js';

export function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  // Expo's own setting, for a machine on several networks.
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? found?.address;
  if (!address) throw new Error('--lan needs a network, and this machine is on none.');
  return address;
}

/** Passes the three ports that the app uses from `address` on to the emulators on loopback. */
export async function shareEmulators(address) {
  for (const port of Object.values(PORTS)) {
    const relay = createServer((phone) =>
      pipeline(phone, connect(port, LOOPBACK), phone, () => {}),
    );
    await once(relay.listen(port, address), 'listening');
  }
}
