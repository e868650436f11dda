// A "demo-" project exists only in the emulators. The ports are those of test/firebase.json.
export const PROJECT_ID = 'demo-byrehand';
export const REGION = 'europe-west4';
export const LOOPBACK = '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

// When a stream is slow to begin, the SDK drops it for long polling. The emulator sends only its last
// 200 messages again, so the listeners would miss documents or never answer.
export const FIRESTORE_SETTINGS = { experimentalAutoDetectLongPolling: false };

// Where the stand-ins for mail and push leave what they were asked to send.
export const SENT_MAIL = 'devSentMail';
export const SENT_PUSHES = 'devSentPushes';
