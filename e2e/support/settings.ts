import { Buffer } from 'node:buffer';
import { getButton, openPreview } from './preview';

export async function openSettings(page, storedData, query = {}) {
  await openPreview(page, storedData, query);
  await getButton(page, 'Settings').click();
}

/** Selects a file that holds text, in the browser's file chooser. */
export async function pickImportFile(page, text) {
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import a file/).click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await pendingChooser).setFiles(file);
}
