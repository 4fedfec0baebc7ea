import { createTransport } from 'nodemailer';
import type { SmtpConfiguration } from '../configuration.js';

// Below the clients' 15 s request timeout, so that they receive the refusal.
const SMTP_TIMEOUT_MS = 6_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(email: Email): Promise<void>;
}

export function createSmtpEmailSender({ smtpUrl, emailFrom }: SmtpConfiguration): EmailSender {
  // nodemailer ignores other options when it is given a URL, so the timeouts go into the URL's query.
  const url = new URL(smtpUrl);
  for (const optionName of ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout']) {
    url.searchParams.set(optionName, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async send(email) {
      await transport.sendMail({ ...email, from: emailFrom });
    },
  };
}
