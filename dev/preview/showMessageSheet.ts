import { html } from '../../src/lib/manifest/html/markup';
import type { Attachment, MailMessage } from '../../src/lib/services/mailService';
import { PAGE_MARGIN_PT } from '../../src/lib/services/pdfService';
import type { FakeFiles } from '../fakes/fakeFiles';
import './messageSheet.css';

/** Shows the document as a page, and gives the browser's print command the phone's margins. */
const PDF_PAGE_STYLE = `<style>
  @page { margin: ${PAGE_MARGIN_PT}pt; }
  @media screen {
    html { background: #7c8796; }
    body { box-sizing: content-box; margin: 24px auto; padding: ${PAGE_MARGIN_PT}pt; background: white; }
  }
</style>`;

interface MessageSheetOptions<Choice> {
  title: string;
  message: MailMessage;
  files: FakeFiles;
  /** Button labels and their results. Escape selects the first. */
  choices: [SheetChoice<Choice>, ...SheetChoice<Choice>[]];
}

interface SheetChoice<Choice> {
  label: string;
  value: Choice;
}

/** The fake PDF contains the HTML source, so it opens in a tab. Other files download. */
function renderAttachmentLink({ path, mimeType }: Attachment, files: FakeFiles) {
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  const text = files.contents.get(path) ?? '';
  if (mimeType === 'application/pdf') {
    const url = URL.createObjectURL(new Blob([text, PDF_PAGE_STYLE], { type: 'text/html' }));
    return html`<a href="${url}" target="_blank">${fileName}</a>`;
  }
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  return html`<a href="${url}" download="${fileName}">${fileName}</a>`;
}

/** Covers the app as the system's composer or share sheet does. Resolves with the user's choice. */
export function showMessageSheet<Choice>(options: MessageSheetOptions<Choice>): Promise<Choice> {
  const { title, message, files, choices } = options;
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'message-sheet';
  dialog.ariaLabel = title;
  dialog.innerHTML = html`
    <h1>${title}</h1>
    <article>
      <p><span>To:</span> ${message.recipients.join(', ')}</p>
      <p><span>Subject:</span> ${message.subject}</p>
      ${message.attachments.map(attachment => renderAttachmentLink(attachment, files))}
      <pre>${message.body}</pre>
    </article>
    <form method="dialog">
      ${choices.map(({ label }) => html`<button value="${label}">${label}</button>`)}
    </form>
  `.source;
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((choices.find(({ label }) => label === dialog.returnValue) ?? choices[0]).value);
    });
  });
}
