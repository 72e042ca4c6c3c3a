export interface Attachment {
  /** A FileService path. The recipient sees its last segment as the file name. */
  path: string;
  mimeType: 'application/pdf' | 'application/json' | 'text/csv';
}

export interface MailMessage {
  /** Empty when no address is saved. */
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  attachments: Attachment[];
}

export type MailResult =
  /** iOS only: how the user closed the composer. */
  | { kind: 'sent' | 'saved' | 'cancelled' }
  /** Android only: resolves as the mail app starts. The outcome is never reported. */
  | { kind: 'opened' }
  /** No mail account (iOS), or no mail app that starts (Android). Offer the share sheet. */
  | { kind: 'unavailable' }
  | { kind: 'failed' };

export interface MailService {
  /** Opens the device's mail composer. Never rejects. */
  composeMail(message: MailMessage): Promise<MailResult>;
}
