export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  abstract send(message: MailMessage): Promise<void>;
}
