/** Copies the version in package.json to the Xcode project. Gradle reads package.json itself. */
import { readFileSync, writeFileSync } from 'node:fs';
import { version } from '../package.json';

const PROJECT_PATH = 'ios/Hoverline.xcodeproj/project.pbxproj';

const project = readFileSync(PROJECT_PATH, 'utf8');
writeFileSync(
  PROJECT_PATH,
  project.replace(/MARKETING_VERSION = .*;/g, `MARKETING_VERSION = ${version};`),
);
