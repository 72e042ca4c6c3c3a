import type { MailMessage } from '../../src/lib/services/mailService';
import type { ShareService } from '../../src/lib/services/shareService';
import { isFailure, simulateLatency, type CommonBehavior } from './behavior';
import type { FakeFiles } from './fakeFiles';

export interface FakeShare extends ShareService {
  behavior: CommonBehavior;
  calls: MailMessage[];
  /** Called each time a sheet opens. */
  onOpen?: (message: MailMessage) => void;
  /** Closes the sheet that behavior=hang holds open. */
  closeSheet(): void;
}

export function createFakeShare(options: {
  files: FakeFiles;
  behavior?: CommonBehavior;
}): FakeShare {
  let resolveClose: (() => void) | undefined;

  const share: FakeShare = {
    behavior: options.behavior ?? 'succeed',
    calls: [],

    async shareAttachments(message) {
      const { behavior } = share;
      const { attachments } = message;
      share.calls.push(message);
      const hasFiles =
        attachments.length > 0 && attachments.every(({ path }) => options.files.contents.has(path));
      if (isFailure(behavior) || !hasFiles) {
        return { kind: 'failed' };
      }
      const pendingClose = new Promise<void>(resolve => {
        resolveClose = resolve;
      });
      share.onOpen?.(message);
      await (behavior === 'hang' ? pendingClose : simulateLatency(behavior));
      return { kind: 'closed' };
    },

    closeSheet() {
      resolveClose?.();
    },
  };
  return share;
}
