import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/renderApp';
import {
  answerQuestions,
  renderSuperCheck,
} from '../../../dev/testing/superCheck';

function getLooseOption() {
  return screen.getByRole('radio', { name: 'Loose' });
}

describe('after the Super Check of a loose car', () => {
  beforeEach(async () => {
    await renderSuperCheck('HKL08');
    await pressControl('Loose', 'radio');
  });

  test('the garage form starts with Loose', async () => {
    await answerQuestions('Yes', 'Yes');

    await pressControl('Add to garage');

    expect(getLooseOption()).toBeChecked();
  });

  test("the other version's garage form starts with Loose", async () => {
    await answerQuestions('No', 'No');
    await pressControl('See the regular');

    await pressControl('Add to garage');

    expect(getLooseOption()).toBeChecked();
  });
});
