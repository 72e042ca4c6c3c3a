import { createFakeStorage, type StorageBehavior } from '../fakes/fakeStorage';
import { buildStorageEntries } from '../samples/buildStorageEntries';
import { buildSampleFleet } from '../samples/sampleFleet';
import { PREVIEW_STORAGE_KEY } from './previewStorageKey';

interface PreviewStorageOptions {
  behavior: StorageBehavior | undefined;
  sampleDayCount: number | undefined;
}

/** Sample data stays in memory, so that it never replaces what the user entered in the preview. */
export function createPreviewStorage({ behavior, sampleDayCount }: PreviewStorageOptions) {
  if (sampleDayCount !== undefined) {
    return createFakeStorage({
      behavior,
      entries: buildStorageEntries(buildSampleFleet(sampleDayCount)),
    });
  }
  return createFakeStorage({
    behavior,
    entries: JSON.parse(localStorage.getItem(PREVIEW_STORAGE_KEY) ?? '[]'),
    onChange: entries => localStorage.setItem(PREVIEW_STORAGE_KEY, JSON.stringify([...entries])),
  });
}
