import version1Record from '../../../dev/samples/sentManifestVersion1.json';
import { decodeRecord } from '../storage/recordCodec';
import { sentManifestSchema } from './sentManifest';

// The fixture is what release 1.0.0 stored. Never regenerate it.
test('a version 1 sent manifest opens with all of its content', () => {
  expect(decodeRecord(JSON.stringify(version1Record), sentManifestSchema)).toMatchObject({
    kind: 'record',
    record: { manifest: version1Record.manifest },
  });
});
