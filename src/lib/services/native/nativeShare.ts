import Share from 'react-native-share';
import type { MailMessage } from '../mailService';
import type { ShareService } from '../shareService';
import { assertAttachmentsExist } from './assertAttachmentsExist';

async function openShareSheet({ recipients, subject, attachments }: MailMessage): Promise<void> {
  if (attachments.length === 0) {
    throw new RangeError('attachments is empty, for which Share.open never settles on iOS');
  }
  await assertAttachmentsExist(attachments);
  // The result is ignored: Android reports CANCELED after a real send, and iOS success after Copy.
  await Share.open({
    urls: attachments.map(({ path }) => `file://${path}`),
    subject,
    email: recipients[0],
    failOnCancel: false,
  });
}

export const nativeShare: ShareService = {
  async shareAttachments(message) {
    try {
      await openShareSheet(message);
      return { kind: 'closed' };
    } catch (error) {
      console.warn('shareAttachments failed', error);
      return { kind: 'failed' };
    }
  },
};
