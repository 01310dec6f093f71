import { FUNCTIONS_REGION } from '@rigwright/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';

import { createSmtpMailer } from './adapters/smtpMailer';
import { storePurchaseVerifier } from './adapters/storePurchaseVerifier';
import { createFunctions } from './createFunctions';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender address of invites and reminders.' });

const app = initializeApp();

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  purchaseVerifier: storePurchaseVerifier,
  getTime: Date.now,
  getFunctionsUrl: () => `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
  secrets: { model: [], mailer: [smtpUrl] },
});
