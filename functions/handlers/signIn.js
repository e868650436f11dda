import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { addressSchema, codeSchema } from '../domain/directory.js';
import { SIGN_IN_CODES } from '../domain/documents.js';
import { userByEmail } from '../domain/queries.js';
import { Refusal } from '../domain/refusal.js';

const TRIES = 5;
const CODE_MINUTES = 10;
const RESEND_WAIT_MS = 30_000;
const CODES_A_DAY = 10;
const DAY_MS = 86_400_000;

const hashOf = (code, salt) => createHmac('sha256', salt).update(code).digest('hex');

async function activeUser(store, email) {
  const [user] = await store.list(userByEmail({ email }));
  if (user?.active) return user;
  throw new Refusal('No agency account for this address', {
    field: 'email',
    reason: 'unknown account',
  });
}

const changeCodes = (store, id, change) =>
  store.transact(async ({ read, put }) => {
    const stored = (await read(SIGN_IN_CODES, id)) ?? { id, current: null, sendTimes: [] };
    put(SIGN_IN_CODES, { ...stored, ...change(stored) });
  });

function withOneMoreSend(sendTimes, now) {
  const recent = sendTimes.filter((sentAt) => sentAt > now - DAY_MS);
  if (recent.some((sentAt) => sentAt > now - RESEND_WAIT_MS)) {
    throw new Refusal('A code was just sent. Use that one, or ask again in half a minute.', {
      reason: 'too many codes',
    });
  }
  if (recent.length >= CODES_A_DAY) {
    throw new Refusal('Too many codes were sent today. Use the last one, or ask again tomorrow.', {
      reason: 'too many codes',
    });
  }
  return [...recent, now];
}

export const requestCode = {
  schema: addressSchema,
  async run({ email }, { store, sendMail, report, now }) {
    const { id } = await activeUser(store, email);
    await changeCodes(store, id, ({ sendTimes }) => ({
      sendTimes: withOneMoreSend(sendTimes, now),
    }));

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await sendMail({
        to: email,
        subject: 'Your Byrehand sign-in code',
        text:
          `Your Byrehand sign-in code is ${code}\n\n` +
          `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.\n`,
      });
    } catch (error) {
      report('mail', error);
      await changeCodes(store, id, ({ sendTimes }) => ({
        sendTimes: sendTimes.filter((sentAt) => sentAt !== now),
      }));
      throw new Refusal('The e-mail could not be sent. Try again, or call the office.');
    }

    // Stored only once mailed: a failed mail neither voids the old code nor brings new tries.
    const salt = randomBytes(16).toString('hex');
    const expires = now + CODE_MINUTES * 60_000;
    await changeCodes(store, id, () => ({
      current: { salt, hash: hashOf(code, salt), expires, triesLeft: TRIES },
    }));
  },
};

export const verifyCode = {
  schema: addressSchema.concat(codeSchema),
  async run({ email, code }, { store, auth, now }) {
    const { id, role, fullName } = await activeUser(store, email);

    // The failure is returned, since throwing would roll back the count of tries.
    const failure = await store.transact(async ({ read, update, remove }) => {
      const current = (await read(SIGN_IN_CODES, id))?.current;
      if (!current || current.expires <= now) return { failure: 'expired', triesLeft: 0 };
      if (current.triesLeft === 0) return { failure: 'spent', triesLeft: 0 };
      if (timingSafeEqual(Buffer.from(hashOf(code, current.salt)), Buffer.from(current.hash))) {
        remove(SIGN_IN_CODES, id);
        return null;
      }
      const triesLeft = current.triesLeft - 1;
      update(SIGN_IN_CODES, id, { current: { ...current, triesLeft } });
      return { failure: 'wrong', triesLeft };
    });

    return failure ?? { token: await auth.createCustomToken(id, { role }), fullName };
  },
};
