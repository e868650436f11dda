import http from 'node:http';
import { register } from 'node:module';
import { Agent, setGlobalDispatcher } from 'undici';
import XMLHttpRequest from 'xhr2';

// For `node --import`: Firestore's client then speaks WebChannel and REST, as it does on a phone.
// Its Node build speaks gRPC, where the emulator interleaves the bytes of simultaneous messages. That
// can leave a query unanswered for good, or crash the SDK.

register('./phoneTransportHooks.js', import.meta.url);
globalThis.XMLHttpRequest = XMLHttpRequest;

// The emulator closes connections unannounced, so none is used twice.
setGlobalDispatcher(new Agent({ pipelining: 0 }));
XMLHttpRequest.nodejsSet({ httpAgent: new http.Agent({ keepAlive: false }) });
