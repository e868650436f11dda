import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineFunctions } from '../../functions/defineFunctions.js';
import { REGION, SENT_MAIL, SENT_PUSHES } from '../project.js';

initializeApp();

const keep = (path, message) =>
  getFirestore()
    .collection(path)
    .add({ ...message, sent: Date.now() });

export const {
  requestCode,
  verifyCode,
  saveEntry,
  cancelEntry,
  deleteEntry,
  acknowledgeEntry,
  decideLeave,
  lockPeriod,
  totalRecords,
  createUser,
  setUserActive,
  saveFarm,
  setFarmActive,
  onEntryWritten,
} = defineFunctions({
  region: REGION,
  sendMail: (mail) => keep(SENT_MAIL, mail),
  async sendPush(tokens, notice) {
    await keep(SENT_PUSHES, { tokens, ...notice });
    return [];
  },
});
