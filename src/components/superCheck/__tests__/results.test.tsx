import { screen } from '@testing-library/react-native';

import {
  buildRelease,
  buildSuperRelease,
} from '../../../../dev/testing/catalogFixture';
import { pressControl } from '../../../../dev/testing/renderApp';
import { buildSales } from '../../../../dev/testing/saleFixture';
import {
  answerQuestions,
  renderSuperCheck,
} from '../../../../dev/testing/superCheck';
import { FREE_IDENTIFICATION_LIMIT } from '../../../domain/quota';

const api = {
  fetchSales: async (releaseId: string) =>
    buildSales(releaseId === 'HKL08' ? [4000, 4500, 5000] : [200, 300, 400]),
};

describe('yes', () => {
  test('shows the evidence and the list entry, also offline', async () => {
    await renderSuperCheck('HKL08', { scenario: { network: 'offline' } });
    await answerQuestions('Yes', 'Yes');
    expect(screen.getByText("It's a Super")).toBeOnTheScreen();
    expect(screen.getByText('On the 2023 Super list')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spectral paint, Yes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rubber tires, Yes')).toBeOnTheScreen();
    expect(screen.getByText('Official 2023 list entry')).toBeOnTheScreen();
  });

  test('shows the sold prices', async () => {
    await renderSuperCheck('HKL08', { api });
    await answerQuestions('Yes', 'Yes');
    expect(screen.getByText('$40–$50')).toBeOnTheScreen();
  });

  test('plays the success haptic once', async () => {
    const { haptics } = await renderSuperCheck('HKL08');
    await answerQuestions('Yes', 'Yes');
    expect(haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  test('opens the garage form', async () => {
    await renderSuperCheck('HKL08');
    await answerQuestions('Yes', 'Yes');
    await pressControl('Add to garage');
    expect(screen.getByLabelText('Quantity')).toBeOnTheScreen();
  });
});

describe("can't tell yet", () => {
  beforeEach(() => renderSuperCheck('HKL08'));

  test('names the open tell and a way to settle it', async () => {
    await answerQuestions('Unsure', 'Yes');
    expect(screen.getByText("Can't tell yet")).toBeOnTheScreen();
    expect(screen.getByText('To settle the paint')).toBeOnTheScreen();
  });

  test('rechecks the paint without asking about settled tires', async () => {
    await answerQuestions('Unsure', 'Yes');
    await pressControl('Recheck paint');
    await answerQuestions('Yes');
    expect(screen.getByText("It's a Super")).toBeOnTheScreen();
  });

  test('rechecks the tires', async () => {
    await answerQuestions('Yes', 'Unsure');
    await pressControl('Recheck tires');
    await answerQuestions('Yes');
    expect(screen.getByText("It's a Super")).toBeOnTheScreen();
  });

  test('repeats both steps when both tells are open', async () => {
    await answerQuestions('Unsure', 'Unsure');
    await pressControl('Recheck paint');
    await answerQuestions('Yes');
    expect(screen.getByText('Step 2 of 2 · Tires')).toBeOnTheScreen();
  });
});

describe('no', () => {
  test('names the tell that failed', async () => {
    await renderSuperCheck('HKL08');
    await answerQuestions('Unsure', 'No');
    expect(screen.getByText('Not a Super')).toBeOnTheScreen();
    expect(
      screen.getByText("The tires don't match the Super's."),
    ).toBeOnTheScreen();
  });

  test('says that a release has no list entry', async () => {
    await renderSuperCheck('HKG27');
    await answerQuestions('Yes', 'Yes');
    expect(
      screen.getByText("This release isn't on the 2023 Super list."),
    ).toBeOnTheScreen();
    expect(screen.getByText('No official list entry')).toBeOnTheScreen();
  });

  test('plays no haptic', async () => {
    const { haptics } = await renderSuperCheck('HKG87');
    await answerQuestions('Yes', 'Yes');
    expect(haptics.playFeedback).not.toHaveBeenCalled();
  });

  test('does not offer to add a rejected Super to the garage', async () => {
    await renderSuperCheck('HKL08', { releases: [buildSuperRelease()] });
    await answerQuestions('No', 'No');
    expect(screen.getByText('Not a Super')).toBeOnTheScreen();
    expect(screen.queryByText('Add to garage')).toBeNull();
  });

  test('lets the user change an answer', async () => {
    await renderSuperCheck('HKL08');
    await answerQuestions('No', 'Yes');
    await pressControl('Spectral paint, No');
    await answerQuestions('Yes');
    expect(screen.getByText("It's a Super")).toBeOnTheScreen();
  });
});

describe('the other version', () => {
  test('is offered without changing the result', async () => {
    await renderSuperCheck('HKG87');
    await answerQuestions('Yes', 'Yes');
    expect(screen.getByText('Not a Super')).toBeOnTheScreen();
    expect(screen.getByText('You may have the Super')).toBeOnTheScreen();
  });

  test('is not ruled out by an unsure answer', async () => {
    await renderSuperCheck('HKG87');
    await answerQuestions('Unsure', 'Yes');
    expect(screen.getByText(/could still be its Super/)).toBeOnTheScreen();
  });

  test('is offered after a recheck of the unsure answer', async () => {
    await renderSuperCheck('HKG87');
    await answerQuestions('Unsure', 'Yes');
    await pressControl('Recheck paint');
    await answerQuestions('Yes');
    expect(screen.getByText('You may have the Super')).toBeOnTheScreen();
  });

  test('shows the ranges of both versions', async () => {
    await renderSuperCheck('HKL08', { api });
    await answerQuestions('No', 'No');
    expect(screen.getByText('$2–$4')).toBeOnTheScreen();
    expect(screen.getByText('$40–$50')).toBeOnTheScreen();
  });

  test('opens at the quota limit', async () => {
    await renderSuperCheck('HKL08', { usedCount: FREE_IDENTIFICATION_LIMIT });
    await answerQuestions('No', 'No');
    await pressControl('See the regular');
    expect(screen.getByText('Super: no')).toBeOnTheScreen();
  });

  test('does not inherit the answers', async () => {
    await renderSuperCheck('HKG87');
    await answerQuestions('Yes', 'Yes');
    await pressControl('See the Super');
    expect(screen.getByText("Super: can't tell yet")).toBeOnTheScreen();
  });

  test('includes each recolor', async () => {
    const recolor = buildRelease({
      toyNumber: 'HKK99',
      color: 'Blue',
      colorFamily: 'blue',
    });
    await renderSuperCheck('HKL08', {
      releases: [buildSuperRelease(), buildRelease(), recolor],
    });
    await answerQuestions('No', 'No');
    expect(screen.getAllByRole('button', { name: /HKG87|HKK99/ })).toHaveLength(
      2,
    );
  });
});

test.each([
  ['Supers began in 2007', { year: 1999 }],
  ['Still a Treasure Hunt', { year: 2005, chaseKind: 'TH' }],
  ['Premium cars have rubber tires too', { line: 'premium' }],
  ['One number, two cars', { year: 2007, chaseKind: 'STH' }],
  ["This list isn't complete yet", { year: new Date().getFullYear() }],
] as const)('explains "%s" for %j', async (expected, overrides) => {
  await renderSuperCheck('HKG87', { releases: [buildRelease(overrides)] });
  await answerQuestions('Yes', 'Yes');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
