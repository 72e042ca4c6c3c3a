/** Usage: npm run map-data. Rewrites assets/map from the data packages in node_modules. */
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildGeometryLevels } from './buildGeometryLevels';
import { buildLandmarkLevels } from './buildLandmarkLevels';

const OUTPUT_DIRECTORY = 'assets/map';

function writeLevels(fileName: string, levels: object[]): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  // One tile per line keeps diffs small.
  writeFileSync(filePath, `${JSON.stringify(levels, null, 1)}\n`);
  console.log(`${filePath}: ${(statSync(filePath).size / 1e6).toFixed(2)} MB`);
}

async function generateMapData(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeLevels('geometry.json', buildGeometryLevels());
  writeLevels('landmarks.json', await buildLandmarkLevels());
}

generateMapData();
