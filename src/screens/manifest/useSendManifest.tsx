import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { Dialog } from '../../components/dialogs/Dialog';
import { useSendFiles } from '../../components/export/useSendFiles';
import { useShowMessage } from '../../components/MessageProvider';
import type { SendOutcome } from '../../lib/export/sendFiles';
import { evaluateFlight } from '../../lib/flight/evaluateFlight';
import { createManifest } from '../../lib/manifest/createManifest';
import { createManifestMessage } from '../../lib/manifest/createManifestMessage';
import type { SentManifest } from '../../lib/records/sentManifest';
import { saveActiveFlight } from '../../lib/store/flightActions';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { recordResend, recordSend } from '../../lib/store/sentManifestActions';
import { useAppStore } from '../../lib/store/useAppStore';

type AnswerHandler = (wasSent: boolean) => void;

function WasSentDialog({ onAnswer }: { onAnswer: AnswerHandler }) {
  return (
    <Dialog
      ignoresOutsideTap
      title="Was the manifest sent?"
      message="The phone does not tell Hoverline. If you sent it, a copy is kept with this flight."
      onDismiss={() => onAnswer(false)}
      actions={[
        { label: 'Not sent', onPress: () => onAnswer(false) },
        { label: 'Yes, sent', variant: 'primary', onPress: () => onAnswer(true) },
      ]}
    />
  );
}

/** Sends manifests and stores each one that was sent. The caller renders dialogs. */
export function useSendManifest(onStored?: () => void) {
  const store = useAppStore();
  const showMessage = useShowMessage();
  const { sendMessage, sendDialog } = useSendFiles();
  const [isSending, setIsSending] = useState(false);
  const [question, setQuestion] = useState<{ onAnswer: AnswerHandler } | null>(null);

  async function confirmSent({ kind }: SendOutcome): Promise<boolean> {
    if (kind !== 'unknown') {
      return kind === 'sent';
    }
    const wasSent = await new Promise<boolean>(onAnswer => setQuestion({ onAnswer }));
    setQuestion(null);
    return wasSent;
  }

  async function sendManifest(
    { flightId, manifest }: Pick<SentManifest, 'flightId' | 'manifest'>,
    writeRecord: (sentManifest: SentManifest) => Promise<void>,
  ): Promise<void> {
    const outcome = await sendMessage(() => createManifestMessage(manifest));
    if (outcome.kind === 'saved') {
      showMessage('Saved in your mail drafts, not sent yet');
    } else if (await confirmSent(outcome)) {
      const sentManifest = { id: createId(), flightId, sentAt: new Date().toISOString(), manifest };
      // A task of its own, so that a retry of the write does not open the composer again.
      await runWithRetry(store, async () => {
        await writeRecord(sentManifest);
        showMessage(manifest.isChecked ? 'Manifest sent' : 'Manifest sent, marked NOT CHECKED');
        onStored?.();
      });
    }
  }

  function runSendTask(task: () => Promise<void>): Promise<void> {
    return runWithRetry(store, () => {
      setIsSending(true);
      return task().finally(() => setIsSending(false));
    });
  }

  /** Saves and checks the active flight, then sends the manifest of what was saved. */
  function sendActiveFlight(): Promise<void> {
    return runSendTask(async () => {
      const result = await saveActiveFlight(store);
      if (result.kind === 'saved') {
        const { helicopter, flight } = result;
        const manifest = createManifest(evaluateFlight(helicopter, flight), new Date());
        await sendManifest({ flightId: flight.id, manifest }, sentManifest =>
          recordSend(store, sentManifest, { helicopter, flight }),
        );
      }
    });
  }

  function resendManifest(earlierSend: SentManifest): Promise<void> {
    return runSendTask(() =>
      sendManifest(earlierSend, sentManifest => recordResend(store, sentManifest)),
    );
  }

  const dialogs = question ? <WasSentDialog onAnswer={question.onAnswer} /> : sendDialog;
  return { sendActiveFlight, resendManifest, isSending, dialogs };
}
