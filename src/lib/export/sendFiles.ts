import { compact } from 'es-toolkit';
import type { MailMessage } from '../services/mailService';
import type { Services } from '../services/services';
import type { ShareService } from '../services/shareService';
import { writeAttachments, type ExportFile } from './writeAttachments';

export interface ExportMessage {
  subject: string;
  /** Plain text. */
  body: string;
  files: ExportFile[];
}

export type SendStep = 'files' | 'pdf' | 'mail' | 'share';

export type SendOutcome =
  /** saved means that the message is a draft in the mail app. */
  | { kind: 'sent' | 'saved' | 'cancelled' }
  /** The Android composer and the share sheet do not report whether anything was sent. */
  | { kind: 'unknown' }
  | { kind: 'failed'; step: SendStep };

export type SendChannel = 'mail' | 'share';

interface SendOptions {
  /** share opens the share sheet without trying the mail composer. Defaults to mail. */
  channel?: SendChannel;
  /** Empty when no address is saved. */
  recipientEmail: string;
  /** Called when the files are written, before the composer opens. */
  onPrepared: () => void;
  /** Called when the device cannot send mail. Resolves with true to open the share sheet. */
  confirmShare: () => Promise<boolean>;
}

async function shareFiles(share: ShareService, message: MailMessage): Promise<SendOutcome> {
  const { kind } = await share.shareAttachments(message);
  return kind === 'closed' ? { kind: 'unknown' } : { kind: 'failed', step: 'share' };
}

/** Writes the message's files and opens the mail composer, or else the share sheet. Never rejects. */
export async function sendFiles(
  services: Pick<Services, 'files' | 'pdf' | 'mail' | 'share'>,
  { subject, body, files }: ExportMessage,
  { channel, recipientEmail, onPrepared, confirmShare }: SendOptions,
): Promise<SendOutcome> {
  const writeResult = await writeAttachments(services, files);
  if (writeResult.kind === 'failed') {
    return writeResult;
  }
  onPrepared();
  const { attachments } = writeResult;
  const message = { recipients: compact([recipientEmail]), subject, body, attachments };
  if (channel === 'share') {
    return shareFiles(services.share, message);
  }
  const { kind } = await services.mail.composeMail(message);
  switch (kind) {
    case 'unavailable':
      return (await confirmShare()) ? shareFiles(services.share, message) : { kind: 'cancelled' };
    case 'opened':
      return { kind: 'unknown' };
    case 'failed':
      return { kind: 'failed', step: 'mail' };
    default:
      return { kind };
  }
}
