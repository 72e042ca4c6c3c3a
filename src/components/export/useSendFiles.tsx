import { attemptAsync } from 'es-toolkit';
import { useRef, useState } from 'react';
import {
  sendFiles,
  type ExportMessage,
  type SendChannel,
  type SendOutcome,
} from '../../lib/export/sendFiles';
import { useServices } from '../../lib/services/ServicesContext';
import { useAppStore } from '../../lib/store/useAppStore';
import { SendDialog, type SendDialogState, type SendQuestion } from './SendDialog';

type MessageFactory = () => ExportMessage | Promise<ExportMessage>;

/**
 * Emails files to the saved recipient. The caller renders sendDialog, which shows progress, offers
 * the share sheet, and reports each failure (one of createMessage too) with a retry.
 */
export function useSendFiles() {
  const services = useServices();
  const store = useAppStore();
  const isSendingRef = useRef(false);
  const [dialogState, setDialogState] = useState<SendDialogState | null>(null);

  async function askQuestion(question: SendQuestion): Promise<boolean> {
    const isAccepted = await new Promise<boolean>(onAnswer =>
      setDialogState({ kind: 'question', question, onAnswer }),
    );
    setDialogState(null);
    return isAccepted;
  }

  async function attemptSend(
    createMessage: MessageFactory,
    channel?: SendChannel,
  ): Promise<SendOutcome> {
    setDialogState({ kind: 'preparing' });
    const [, message] = await attemptAsync(async () => createMessage());
    if (!message) {
      return { kind: 'failed', step: 'files' };
    }
    return sendFiles(services, message, {
      channel,
      recipientEmail: store.getState().settings.recipientEmail,
      onPrepared: () => setDialogState(null),
      confirmShare: () => askQuestion('noMailAccount'),
    });
  }

  /** Never rejects. A call made while another is in progress does nothing and is cancelled. */
  async function sendMessage(
    createMessage: MessageFactory,
    channel?: SendChannel,
  ): Promise<SendOutcome> {
    if (isSendingRef.current) {
      return { kind: 'cancelled' };
    }
    isSendingRef.current = true;
    let outcome = await attemptSend(createMessage, channel);
    while (outcome.kind === 'failed' && (await askQuestion(outcome.step))) {
      outcome = await attemptSend(createMessage, channel);
    }
    isSendingRef.current = false;
    return outcome;
  }

  return { sendMessage, sendDialog: dialogState && <SendDialog state={dialogState} /> };
}
