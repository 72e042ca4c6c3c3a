import { printManifest, SAMPLE_MANIFESTS } from '../support/manifestPdf';
import { test } from '../support/preview';

for (const [name, manifest] of Object.entries(SAMPLE_MANIFESTS)) {
  test(`pdf-${name}`, ({ page }) =>
    printManifest(page, manifest, `build/screenshots/pdf/${name}.pdf`));
}
