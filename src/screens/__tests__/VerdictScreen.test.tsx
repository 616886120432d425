import { screen } from '@testing-library/react-native';

import { buildRelease } from '../../../dev/testing/catalogFixture';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';
import type { Answers } from '../../domain/superCheck';
import { prepareDatabase } from '../../services/database/prepareDatabase';
import { saveSuperCheck } from '../../services/database/superCheckRepository';

const SUPER_CAVEAT_PATTERN = /^For a Super/;

function renderVerdict(
  releaseId: string,
  options?: Parameters<typeof renderApp>[1],
) {
  return renderApp('Verdict', { params: { releaseId }, ...options });
}

async function renderCheckedSuper(answers: Answers) {
  const services = await createTestServices();
  await prepareDatabase(services.database);
  await saveSuperCheck(services.database, 'HKL08', {
    ...answers,
    checkedAt: Date.now(),
  });
  await renderVerdict('HKL08', { services });
}

describe('release', () => {
  test('shows its name, details and base codes', async () => {
    await renderVerdict('HKL08');

    expect(
      screen.getByRole('heading', { name: "'82 Toyota Supra" }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Real Riders, 10-spoke')).toBeOnTheScreen();
    expect(screen.getByText('S21')).toBeOnTheScreen();
  });

  test('omits a detail that the catalog lacks', async () => {
    await renderVerdict('HKG27');

    expect(screen.getByText('Toy number')).toBeOnTheScreen();
    expect(screen.queryByText('Collector number')).not.toBeOnTheScreen();
  });

  test('shows an error for an id that is not in the catalog', async () => {
    await renderVerdict('unknown');

    expect(screen.getByText("Couldn't open this release")).toBeOnTheScreen();
  });
});

describe('chase status', () => {
  test.each([
    ['HKG87', 'Treasure Hunt: no', 'Super: no'],
    ['13351', 'Treasure Hunt: yes', 'Super: no'],
    ['HKL08', 'Regular Treasure Hunt: no', "Super: can't tell yet"],
  ])('of %s is "%s" and "%s"', async (releaseId, huntStatus, superStatus) => {
    await renderVerdict(releaseId);

    expect(screen.getByText(huntStatus)).toBeOnTheScreen();
    expect(screen.getByText(superStatus)).toBeOnTheScreen();
  });

  test('of a release on the Super list is "Super list" and "can\'t tell yet"', async () => {
    await renderVerdict('HKL08');

    expect(screen.getByText('Super list')).toBeOnTheScreen();
    expect(screen.getByText("Super: can't tell yet")).toBeOnTheScreen();
  });

  test("is provisional while the year's list is incomplete", async () => {
    const release = buildRelease({ year: new Date().getFullYear() });

    await renderVerdict(release.id, { releases: [release] });

    expect(screen.getByText('Treasure Hunt: not so far')).toBeOnTheScreen();
  });
});

describe("the caveat that the prices are the Super's", () => {
  test('appears before a Super Check', async () => {
    await renderVerdict('HKL08');

    expect(
      screen.getByText("For a Super. Yours isn't confirmed yet."),
    ).toBeOnTheScreen();
  });

  test('stays after a check with the result no', async () => {
    await renderCheckedSuper({ paint: 'yes', tires: 'no' });

    expect(
      screen.getByText("For a Super. The car you checked isn't one."),
    ).toBeOnTheScreen();
  });

  test('is absent for a confirmed Super', async () => {
    await renderCheckedSuper({ paint: 'yes', tires: 'yes' });

    expect(screen.getByText('Super: yes')).toBeOnTheScreen();
    expect(screen.queryByText(SUPER_CAVEAT_PATTERN)).not.toBeOnTheScreen();
  });

  test('is absent for a regular release', async () => {
    await renderVerdict('HKG87');

    expect(screen.queryByText(SUPER_CAVEAT_PATTERN)).not.toBeOnTheScreen();
  });

  test('is absent when there are no prices', async () => {
    await renderVerdict('HKL08', { scenario: { network: 'offline' } });

    expect(screen.queryByText(SUPER_CAVEAT_PATTERN)).not.toBeOnTheScreen();
  });
});

test.each([
  ['Check Super', 'Super Check'],
  ['Add to garage', 'Add to garage'],
])('"%s" opens the screen titled "%s"', async (label, title) => {
  await renderVerdict('HKL08');

  await pressControl(label);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
