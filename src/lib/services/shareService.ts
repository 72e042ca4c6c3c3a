import type { MailMessage } from './mailService';

/** Neither platform reports reliably whether anything was sent before the sheet closed. */
export type ShareResult = { kind: 'closed' | 'failed' };

export interface ShareService {
  /**
   * Opens the share sheet with the attachments, of which there must be at least one. The body is
   * not passed on. Never rejects. The caller opens one sheet at a time.
   */
  shareAttachments(message: MailMessage): Promise<ShareResult>;
}
