import type { MailMessage, MailService } from '../../src/lib/services/mailService';
import { COMMON_BEHAVIORS, simulateLatency, type FakePlatform } from './behavior';
import type { FakeFiles } from './fakeFiles';

/**
 * succeed, save and cancel are what the user does in the composer. refuse is a device without a
 * mail account. hang keeps the iOS composer open until closeComposer. Android resolves with
 * kind=opened as the mail app starts, whatever the user does there, and so also for hang.
 */
export const MAIL_BEHAVIORS = [...COMMON_BEHAVIORS, 'save', 'cancel'] as const;

export type MailBehavior = (typeof MAIL_BEHAVIORS)[number];

export type ComposerOutcome = 'sent' | 'saved' | 'cancelled' | 'failed';

const COMPOSER_OUTCOMES = {
  succeed: 'sent',
  delay: 'sent',
  save: 'saved',
  cancel: 'cancelled',
  fail: 'failed',
} as const;

export interface FakeMail extends MailService {
  behavior: MailBehavior;
  calls: MailMessage[];
  /** Called each time a composer opens. */
  onOpen?: (message: MailMessage) => void;
  /** Closes the composer that behavior=hang holds open. Has no effect on Android. */
  closeComposer(outcome: ComposerOutcome): void;
}

interface FakeMailOptions {
  files: FakeFiles;
  platform: FakePlatform;
  behavior?: MailBehavior;
}

export function createFakeMail(options: FakeMailOptions): FakeMail {
  const isAndroid = options.platform === 'android';
  let resolveOutcome: ((outcome: ComposerOutcome) => void) | undefined;

  const mail: FakeMail = {
    behavior: options.behavior ?? 'succeed',
    calls: [],

    async composeMail(message) {
      const { behavior } = mail;
      mail.calls.push(message);
      if (!message.attachments.every(({ path }) => options.files.contents.has(path))) {
        return { kind: 'failed' };
      }
      if (behavior === 'refuse' || (isAndroid && behavior === 'fail')) {
        return { kind: 'unavailable' };
      }
      if (behavior === 'delay') {
        await simulateLatency(behavior);
      }
      const pendingOutcome = new Promise<ComposerOutcome>(resolve => {
        resolveOutcome = resolve;
      });
      mail.onOpen?.(message);
      if (isAndroid) {
        return { kind: 'opened' };
      }
      return { kind: behavior === 'hang' ? await pendingOutcome : COMPOSER_OUTCOMES[behavior] };
    },

    closeComposer(outcome) {
      resolveOutcome?.(outcome);
    },
  };
  return mail;
}
