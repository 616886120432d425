import {
  buildSuperRelease,
  buildTreasureHuntRelease,
} from '../../../dev/testing/catalogFixture';
import { buildLine } from '../../../dev/testing/testCamera';
import { buildPegIndex } from '../pegIndex';
import { matchPegLines } from '../pegMatching';
import type { RecognizedLine } from '../recognizedText';

function buildCasting(names: string[], regularToyNumbers: string[] = []) {
  return { id: names[0], names, regularToyNumbers };
}

const index = buildPegIndex(
  [
    buildTreasureHuntRelease({
      castingName: 'Ford Mustang GTD',
      toyNumber: 'HYX50',
    }),
    buildSuperRelease({ castingName: 'Ford Mustang GTD', toyNumber: 'JJM16' }),
    buildSuperRelease({ castingName: 'Toyota Supra', toyNumber: 'JJM25' }),
    buildSuperRelease({ castingName: 'Purple Passion', toyNumber: null }),
    buildTreasureHuntRelease({
      castingName: 'Cone Shaker',
      toyNumber: 'JJM04',
    }),
    buildTreasureHuntRelease({ castingName: 'Deora', toyNumber: 'JJM08' }),
    buildTreasureHuntRelease({
      castingName: 'Hot Wheengs',
      toyNumber: 'JJM30',
    }),
  ],
  [
    buildCasting(['Ford Mustang GTD'], ['JJJ14']),
    buildCasting(['Toyota Supra'], ['JJK40']),
    buildCasting(['Toyota Supra (Tooned)', 'Toyota Supra'], ['JJH72']),
    buildCasting(['Purple Passion', 'Gold Passion']),
    buildCasting(['Cone Shaker']),
    buildCasting(['Deora']),
    buildCasting(['Hot Wheengs']),
    buildCasting(['Bone Shaker'], ['JJH16']),
    buildCasting(["'82 Toyota Supra"]),
  ],
);

function describeMatches(...lines: RecognizedLine[]) {
  return matchPegLines(index, lines).map(
    match => `${match.evidence} ${match.release.id}`,
  );
}

describe('toy numbers', () => {
  test.each([
    ['JJM16-N9C0', 'JJM16'],
    ['JJM16N9C0', 'JJM16'],
    ['jjm16', 'JJM16'],
    ['JJMI6-N9', 'JJM16'],
    ['JJMOB - N9C0', 'JJM08'],
  ])('reads %j as %s', (text, toyNumber) => {
    expect(describeMatches(buildLine(text))).toEqual([
      `toyNumber ${toyNumber}`,
    ]);
  });

  test.each(['JJM17-N9C0', 'JJM160', 'XJJM16', 'Asst. L2593', ''])(
    'ignores %j',
    text => {
      expect(describeMatches(buildLine(text))).toEqual([]);
    },
  );

  test('ignores a number one character from that of the casting named beside it', () => {
    expect(
      describeMatches(buildLine('JJM16-N9C0'), buildLine('BONE SHAKER', 200)),
    ).toEqual([]);
  });
});

describe('casting names', () => {
  test.each([
    ['dropped spaces', 'CONESHAKER', 'JJM04'],
    ['a misread character', 'CONE SHAKFR', 'JJM04'],
    ['a trademark sign read as letters', 'DEORATM', 'JJM08'],
    ['a translation', 'TOYOTA SUPRA / VOITURE DE SPORT', 'JJM25'],
    ['a spelling near the brand', 'HOT WHEENGS', 'JJM30'],
    ['an alias and no toy number', 'GOLD PASSION', 'Purple Passion'],
  ])('matches a name with %s', (_, text, releaseId) => {
    expect(describeMatches(buildLine(text))).toEqual([
      `castingName ${releaseId}`,
    ]);
  });

  test.each([
    ['a casting one character away', 'BONE SHAKER'],
    ['a casting that contains a chase name', "'82 TOYOTA SUPRA"],
    ['a short name inside other text', 'DEORA III'],
    ['the start of a name', 'FORD MUSTANG'],
    ['a misread brand logo', 'HOT WHEEGS'],
  ])('ignores %s', (_, text) => {
    expect(describeMatches(buildLine(text))).toEqual([]);
  });

  test('prefers the Super of a casting that is on both lists', () => {
    expect(describeMatches(buildLine('FORD MUSTANG GTD'))).toEqual([
      'castingName JJM16',
    ]);
  });

  test('frames both lines of a split name', () => {
    const lines = [buildLine('FORD'), buildLine('MUSTANG GTD', 50)];

    expect(matchPegLines(index, lines)).toMatchObject([
      { frame: { y: 0, height: 90 } },
    ]);
  });

  test('does not join distant lines', () => {
    expect(
      describeMatches(buildLine('FORD'), buildLine('MUSTANG GTD', 500)),
    ).toEqual([]);
  });
});

describe('a name with a toy number', () => {
  const nameLine = buildLine('FORD MUSTANG GTD', 200);

  test('gives one match for a chase card', () => {
    expect(describeMatches(buildLine('JJM16'), nameLine)).toEqual([
      'toyNumber JJM16',
    ]);
  });

  test('gives no match for the regular version', () => {
    expect(describeMatches(buildLine('JJJ14'), nameLine)).toEqual([]);
  });

  test.each(['JJK40', 'JJH72'])(
    'gives no match for the regular %s when two castings share its name',
    toyNumber => {
      expect(
        describeMatches(buildLine(toyNumber), buildLine('TOYOTA SUPRA', 200)),
      ).toEqual([]);
    },
  );

  test('keeps the name when the regular number is on a distant card', () => {
    expect(describeMatches(nameLine, buildLine('JJJ14', 1200))).toEqual([
      'castingName JJM16',
    ]);
  });

  test('a regular number clears only the nearest of two cards', () => {
    const lines = [buildLine('JJJ14'), nameLine, buildLine(nameLine.text, 500)];

    expect(matchPegLines(index, lines)).toMatchObject([{ frame: { y: 500 } }]);
  });
});
