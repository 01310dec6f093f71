import { type Mailer } from './Mailer';

export interface SmtpSettings {
  /** `smtps://user:password@host:465`, or `smtp://host:587?requireTLS=true` for STARTTLS. */
  url: string;
  from: string;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async send(email) {
      const { url, from } = getSettings();
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...email, from });
    },
  };
}
