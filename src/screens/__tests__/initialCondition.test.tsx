import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import {
  answerQuestions,
  renderSuperCheck,
} from '../../../dev/testing/superCheck';

function getLooseOption() {
  return screen.getByRole('radio', { name: 'Loose' });
}

describe('after a scan of a loose base', () => {
  async function chooseSuggestion(usedCount = 0) {
    await renderApp('Scan', { usedCount });
    await pressControl('Loose base', 'radio');
    await pressControl('Take photo');
    await pressControl(/HKL08/);
  }

  test.each(['Add to garage', 'Check Super'])(
    '%s starts with Loose',
    async label => {
      await chooseSuggestion();

      await pressControl(label);

      expect(getLooseOption()).toBeChecked();
    },
  );

  test('a purchase at the quota limit keeps the condition', async () => {
    await chooseSuggestion(5);
    await pressControl(/^Continue/);

    await pressControl('Add to garage');

    expect(getLooseOption()).toBeChecked();
  });
});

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
