import { useCallback, useState } from 'react';
import { Dialog } from '../../components/dialogs/Dialog';
import { useSendFiles } from '../../components/export/useSendFiles';
import { useShowMessage } from '../../components/MessageProvider';
import { createManifestMessage } from '../../lib/manifest/createManifestMessage';
import type { Manifest } from '../../lib/manifest/manifest';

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

export function describeSend({ isChecked }: Manifest): string {
  return isChecked ? 'Manifest sent' : 'Manifest sent, marked NOT CHECKED';
}

/** Emails a manifest and finds out whether it was sent. The caller renders dialogs. */
export function useManifestComposer() {
  const showMessage = useShowMessage();
  const { sendMessage, sendDialog } = useSendFiles();
  const [question, setQuestion] = useState<{ onAnswer: AnswerHandler } | null>(null);

  const askWasSent = useCallback(async () => {
    const wasSent = await new Promise<boolean>(onAnswer => setQuestion({ onAnswer }));
    setQuestion(null);
    return wasSent;
  }, []);

  /** Resolves with whether the manifest was sent. */
  async function composeManifest(manifest: Manifest): Promise<boolean> {
    const { kind } = await sendMessage(() => createManifestMessage(manifest));
    if (kind === 'saved') {
      showMessage('Saved in your mail drafts, not sent yet');
    }
    return kind === 'unknown' ? askWasSent() : kind === 'sent';
  }

  const dialogs = question ? <WasSentDialog onAnswer={question.onAnswer} /> : sendDialog;
  return { composeManifest, askWasSent, dialogs };
}
