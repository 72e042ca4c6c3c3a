import type { FakeServices } from '../fakes/createFakeServices';
import type { ComposerOutcome } from '../fakes/fakeMail';
import { showMessageSheet } from './showMessageSheet';

/** Shows each message of a mail or share fake with behavior=hang, and lets the user close it. */
export function connectMessageSheets({ mail, share, files }: FakeServices): void {
  if (mail.behavior === 'hang') {
    mail.onOpen = message =>
      showMessageSheet<ComposerOutcome>({
        title: 'New message',
        message,
        files,
        choices: [
          { label: 'Cancel', value: 'cancelled' },
          { label: 'Save draft', value: 'saved' },
          { label: 'Send', value: 'sent' },
        ],
      }).then(mail.closeComposer);
  }
  if (share.behavior === 'hang') {
    share.onOpen = message =>
      showMessageSheet({
        title: 'Share',
        message: { ...message, body: '' },
        files,
        choices: [{ label: 'Done', value: undefined }],
      }).then(share.closeSheet);
  }
}
