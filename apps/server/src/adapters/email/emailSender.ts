export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface EmailSender {
  sendEmail(email: Email): Promise<void>;
}
