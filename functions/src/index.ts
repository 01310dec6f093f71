import { FUNCTIONS_REGION } from '@rigwright/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';

import { selectModel } from './adapters/selectModel';
import { createSmtpMailer } from './adapters/smtpMailer';
import { storePurchaseVerifier } from './adapters/storePurchaseVerifier';
import { createFunctions } from './createFunctions';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender address of invites and reminders.' });
const modelBaseUrl = defineString('MODEL_BASE_URL', {
  default: '',
  description: 'The base URL of a Chat Completions server. Leave it empty to use the built-in catalog.',
});
const modelName = defineString('MODEL_NAME', { default: '', description: 'The model to request from it.' });
// Secret Manager refuses an empty value, so a deployment without a model stores any placeholder here.
const modelApiKey = defineSecret('MODEL_API_KEY');

const app = initializeApp();

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  purchaseVerifier: storePurchaseVerifier,
  getModel: () =>
    selectModel({ baseUrl: modelBaseUrl.value(), modelName: modelName.value(), apiKey: modelApiKey.value() }),
  getTime: Date.now,
  getFunctionsUrl: () => `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
  secrets: { model: [modelApiKey], mailer: [smtpUrl] },
});
