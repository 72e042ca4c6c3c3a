/** Runs the reference cases on the Hermes VM, whose floating-point functions differ from Node's. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { ROW_COMPARERS } from '../dev/referenceCases/referenceCases';
import { readReferenceCases } from '../dev/testing/readReferenceCases';
import { runOnHermes } from './runOnHermes';

const ENTRY_PATH = 'build/referenceCases.js';

/** The VM cannot read files, so the rows are embedded in the entry module. */
function createEntrySource(): string {
  const files = Object.keys(ROW_COMPARERS).map(fileName => ({
    fileName,
    rows: readReferenceCases(fileName),
  }));
  return `
    import { assertComparisons, ROW_COMPARERS } from '../dev/referenceCases/referenceCases';
    const files = ${JSON.stringify(files)};
    assertComparisons(files.flatMap(({ fileName, rows }) => rows.flatMap(ROW_COMPARERS[fileName])));
  `;
}

async function runReferenceCases(): Promise<void> {
  mkdirSync('build', { recursive: true });
  writeFileSync(ENTRY_PATH, createEntrySource());
  process.exitCode = (await runOnHermes(ENTRY_PATH)) ? 0 : 1;
}

runReferenceCases();
