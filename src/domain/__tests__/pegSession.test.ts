import { buildSuperRelease } from '../../../dev/testing/catalogFixture';
import { canRefreshLists, mergeFinds, type PegFind } from '../pegSession';

function buildFind(toyNumber: string, evidence: PegFind['evidence']): PegFind {
  return { release: buildSuperRelease({ toyNumber }), evidence };
}

const nameFind = buildFind('JJM16', 'castingName');
const numberFind = buildFind('JJM16', 'toyNumber');
const otherNameFind = buildFind('JJM17', 'castingName');

test.each([
  [false, 2, true],
  [false, 3, false],
  [true, 30, true],
])('canRefreshLists(%s, %d) is %s', (isPro, sessionCount, expected) => {
  expect(canRefreshLists(isPro, sessionCount)).toBe(expected);
});

describe('mergeFinds', () => {
  test('keeps one find for each release', () => {
    expect(mergeFinds([nameFind], [nameFind, nameFind])).toEqual([nameFind]);
  });

  test('upgrades a name to a toy number', () => {
    expect(mergeFinds([nameFind], [numberFind])).toEqual([numberFind]);
  });

  test('does not downgrade a toy number to a name', () => {
    expect(mergeFinds([numberFind], [nameFind])).toEqual([numberFind]);
  });

  test('sorts the newest find first', () => {
    expect(mergeFinds([nameFind], [otherNameFind])).toEqual([
      otherNameFind,
      nameFind,
    ]);
  });

  test('sorts a confirmed find before a newer name', () => {
    expect(mergeFinds([numberFind], [otherNameFind])).toEqual([
      numberFind,
      otherNameFind,
    ]);
  });
});
