import { Platform } from 'react-native';
import Mailer from 'react-native-mail';
import type { MailMessage, MailResult, MailService } from '../mailService';
import { assertAttachmentsExist } from './assertAttachmentsExist';

/** opened is added by patches/react-native-mail+6.1.1.patch. */
const COMPOSER_EVENTS = ['sent', 'saved', 'cancelled', 'opened'] as const;

function getMailResult(error: string | null, event?: string): MailResult {
  // On Android, error='error' means that the mail app did not start.
  if (error === 'not_available' || (error === 'error' && Platform.OS === 'android')) {
    return { kind: 'unavailable' };
  }
  const kind = COMPOSER_EVENTS.find(composerEvent => composerEvent === event);
  return error || !kind ? { kind: 'failed' } : { kind };
}

function openComposer({
  recipients,
  subject,
  body,
  attachments,
}: MailMessage): Promise<MailResult> {
  // Without name, iOS drops the file's extension.
  const namedAttachments = attachments.map(({ path, mimeType }) => ({
    path,
    mimeType,
    name: path.slice(path.lastIndexOf('/') + 1),
  }));
  return new Promise(resolve => {
    Mailer.mail({ recipients, subject, body, attachments: namedAttachments }, (error, event) =>
      resolve(getMailResult(error, event)),
    );
  });
}

export const nativeMail: MailService = {
  async composeMail(message) {
    try {
      await assertAttachmentsExist(message.attachments);
      return await openComposer(message);
    } catch (error) {
      console.warn('composeMail failed', error);
      return { kind: 'failed' };
    }
  },
};
