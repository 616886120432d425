import { screen } from '@testing-library/react-native';

import { buildSuperRelease } from '../../../../dev/testing/catalogFixture';
import {
  enterText,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {
  answerQuestions,
  renderSuperCheck,
} from '../../../../dev/testing/superCheck';

const LABELS = ['Yes', 'No', 'Unsure'] as const;

/** Every combination except a listed release (HKL08) with two Yes answers. */
const UNCONFIRMED_CASES = ['HKL08', 'HKG87']
  .flatMap(releaseId =>
    LABELS.flatMap(paint => LABELS.map(tires => ({ releaseId, paint, tires }))),
  )
  .filter(
    ({ releaseId, paint, tires }) =>
      releaseId !== 'HKL08' || paint !== 'Yes' || tires !== 'Yes',
  );

test.each(UNCONFIRMED_CASES)(
  'no screen confirms $releaseId with paint=$paint and tires=$tires',
  async ({ releaseId, paint, tires }) => {
    await renderSuperCheck(releaseId);
    await answerQuestions(paint, tires);
    expect(screen.queryByText("It's a Super")).toBeNull();
    await pressControl('Done');
    expect(screen.getByText(/^Super: (no|can't tell yet)$/)).toBeOnTheScreen();
  },
);

test('catalog data alone does not confirm a Super', async () => {
  await renderApp('Verdict', { params: { releaseId: 'HKL08' } });
  expect(screen.getByText("Super: can't tell yet")).toBeOnTheScreen();
});

test('line=superTreasureHunt does not replace a list entry', async () => {
  await renderSuperCheck('HKL08', {
    releases: [buildSuperRelease({ chaseKind: null })],
  });
  await answerQuestions('Yes', 'Yes');
  expect(screen.getByText('Not a Super')).toBeOnTheScreen();
});

test('a known base code does not replace an answer', async () => {
  await renderSuperCheck('HKL08');
  await answerQuestions('Unsure', 'Yes');
  await pressControl('Check mine');
  await enterText('Code on the base', 'S21');
  expect(screen.getByText("Can't tell yet")).toBeOnTheScreen();
});
