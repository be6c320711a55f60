import { createTransport, type Transporter } from 'nodemailer';

import type { Email, Mailer } from '../services/Mailer';

/** Below the app's 15 s request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendEmail(email: Email): Promise<void> {
    await this.transporter.sendMail({ ...email, from: this.senderAddress });
  }
}
