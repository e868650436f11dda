import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { defineSecret, defineString } from 'firebase-functions/params';
import { defineFunctions } from './defineFunctions.js';
import { smtpMailer } from './services/mail.js';
import { messagingPusher } from './services/push.js';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in codes' });
const region = defineString('AGENCY_REGION', { description: 'Such as europe-west4' });

initializeApp();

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
  region,
  mailSecrets: [smtpUrl],
  sendMail: (mail) => smtpMailer({ url: smtpUrl.value(), from: mailFrom.value() })(mail),
  sendPush: messagingPusher(getMessaging()),
});
