import { exists } from '@dr.pogodin/react-native-fs';
import type { Attachment } from '../mailService';

/** On Android, neither the mail nor the share library detects a missing file. */
export async function assertAttachmentsExist(attachments: Attachment[]): Promise<void> {
  for (const { path } of attachments) {
    if (!(await exists(path))) {
      throw new Error(`No attachment exists at path=${path}`);
    }
  }
}
