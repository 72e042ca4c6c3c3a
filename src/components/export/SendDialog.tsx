import type { SendStep } from '../../lib/export/sendFiles';
import { BusyDialog } from '../dialogs/BusyDialog';
import { Dialog } from '../dialogs/Dialog';

/** A SendStep is the question of whether to try again after that step failed. */
export type SendQuestion = SendStep | 'noMailAccount';

export type SendDialogState =
  | { kind: 'preparing' }
  | { kind: 'question'; question: SendQuestion; onAnswer: (isAccepted: boolean) => void };

const QUESTION_TEXTS: Record<SendQuestion, { title: string; message: string; action: string }> = {
  noMailAccount: {
    title: 'No email account',
    message:
      'The phone’s mail app is not set up. You can share the same files through another app, or save them.',
    action: 'Share instead',
  },
  files: {
    title: 'Could not prepare the files',
    message:
      'Nothing was sent, and nothing is lost. Free some storage space if the phone is full, then try again.',
    action: 'Try again',
  },
  pdf: {
    title: 'Could not create the PDF',
    message:
      'Nothing was sent, and the flight is saved. Free some storage space if the phone is full, then try again.',
    action: 'Try again',
  },
  mail: {
    title: 'Could not send the email',
    message: 'The mail app reported an error. Check its account settings, then try again.',
    action: 'Try again',
  },
  share: {
    title: 'Could not share the files',
    message: 'The share sheet did not open, and nothing was sent.',
    action: 'Try again',
  },
};

export function SendDialog({ state }: { state: SendDialogState }) {
  if (state.kind === 'preparing') {
    return <BusyDialog title="Preparing the files" />;
  }
  const { title, message, action } = QUESTION_TEXTS[state.question];
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => state.onAnswer(false)}
      actions={[
        { label: 'Not now', onPress: () => state.onAnswer(false) },
        { label: action, variant: 'primary', onPress: () => state.onAnswer(true) },
      ]}
    />
  );
}
