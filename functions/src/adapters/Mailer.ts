export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Rejects if the SMTP server refuses `email` or is unreachable. */
  send(email: Email): Promise<void>;
}
