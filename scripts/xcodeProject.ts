import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const PROJECT_PATH = 'ios/Castmark.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Castmark/Info.plist';

/** The part of the untyped `xcode` package's parser that these checks use. */
interface XcodeProject {
  hash: { project: { objects: Record<string, Record<string, unknown>> } };
  pbxResourcesBuildPhaseObj(): { files: { comment: string }[] };
}

export function checkXcodeProject(): void {
  const project: XcodeProject = require('xcode')
    .project(PROJECT_PATH)
    .parseSync();
  checkObjectReferences(project);
  checkResources(project);
  console.log('ios: Xcode project parsed');
}

function checkObjectReferences(project: XcodeProject): void {
  const sections = Object.values(project.hash.project.objects);
  const definedIds = new Set(sections.flatMap(Object.keys));
  for (const [id] of JSON.stringify(sections).matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(definedIds.has(id), `${PROJECT_PATH} does not define object ${id}.`);
  }
}

function checkResources(project: XcodeProject): void {
  const fontNames = readdirSync('src/assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  const { files } = project.pbxResourcesBuildPhaseObj();
  for (const name of [...fontNames, 'catalog.json', 'catalog.sqlite']) {
    assert(
      files.some(({ comment }) => comment === `${name} in Resources`),
      `The Resources phase of ${PROJECT_PATH} lacks ${name}.`,
    );
  }
  const infoPlist = readFileSync(INFO_PLIST_PATH, 'utf8');
  for (const name of fontNames) {
    assert(infoPlist.includes(name), `${INFO_PLIST_PATH} lacks ${name}.`);
  }
}
