import { fireEvent, screen } from '@testing-library/react-native';

import { buildSuperRelease } from '../../../../dev/testing/catalogFixture';
import { enterText, pressControl } from '../../../../dev/testing/renderApp';
import {
  answerQuestions,
  renderSuperCheck,
} from '../../../../dev/testing/superCheck';

async function checkBaseCode(text: string, baseCodes = ['S21', 'S22']) {
  await renderSuperCheck('HKL08', {
    releases: [buildSuperRelease({ baseCodes })],
  });
  await answerQuestions('Yes', 'Yes');
  await pressControl('Check mine');
  await enterText('Code on the base', text);
}

test('a known code is confirmed with its production date', async () => {
  await checkBaseCode(' s21 a');
  expect(
    screen.getByText('S21 is a known code for this release'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Made in week 21 of 2023.')).toBeOnTheScreen();
});

test('an unknown code does not change the result', async () => {
  await checkBaseCode('T05');
  expect(
    screen.getByText("T05 isn't recorded for this release"),
  ).toBeOnTheScreen();
  expect(screen.getByText("It's a Super")).toBeOnTheScreen();
});

test('a release without recorded codes still dates the code', async () => {
  await checkBaseCode('S21', []);
  expect(
    screen.getByText(
      "Made in week 21 of 2023. This doesn't count against your car.",
    ),
  ).toBeOnTheScreen();
});

test('a toy number gets a format error', async () => {
  await checkBaseCode('HKL08');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter one letter/);
});

test('a partial code gets no error until it is submitted', async () => {
  await checkBaseCode('S2');
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(screen.getByLabelText('Code on the base'), 'submitEditing');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});
