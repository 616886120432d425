import {
  shouldTurnCardOver,
  type MatchReason,
  type ScanMode,
} from '../suggestion';

test.each<[ScanMode, MatchReason[], boolean]>([
  ['card', ['castingName', 'castingName'], true],
  ['card', ['collectorNumber', 'collectorNumber'], true],
  ['card', ['collectorNumber', 'castingName'], false],
  ['card', ['castingName'], false],
  ['card', ['toyNumber', 'sameCasting'], false],
  ['base', ['castingName', 'castingName'], false],
])('shouldTurnCardOver for a %s with %j is %s', (mode, reasons, expected) => {
  expect(shouldTurnCardOver(mode, reasons)).toBe(expected);
});
