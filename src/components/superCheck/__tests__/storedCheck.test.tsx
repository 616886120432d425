import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import {
  answerQuestions,
  renderSuperCheck,
} from '../../../../dev/testing/superCheck';
import { loadSuperCheck } from '../../../services/database/superCheckRepository';

const params = { releaseId: 'HKL08' };

async function confirmSuperFromVerdict() {
  const services = await renderApp('Verdict', { params });
  await pressControl(/^Super: can't tell yet/);
  await answerQuestions('Yes', 'Yes');
  await pressControl('See sold prices');
  return services;
}

test('the Verdict shows the result and date of the latest check', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  await confirmSuperFromVerdict();
  expect(screen.getByText('Super: yes')).toBeOnTheScreen();
  expect(screen.getByText(/Checked Jan 6, 2027/)).toBeOnTheScreen();
});

test('checking another car starts without answers', async () => {
  await confirmSuperFromVerdict();
  await pressControl('Check another car');
  expect(screen.getByText('Step 1 of 2 · Paint')).toBeOnTheScreen();
  expect(screen.queryByText(/You answered/)).toBeNull();
});

test('a stored result follows the current list', async () => {
  const services = await confirmSuperFromVerdict();
  screen.unmount();
  await services.database.execute('DELETE FROM chase_entries');
  await renderApp('Verdict', { params, services });
  expect(screen.getByText('Super: no')).toBeOnTheScreen();
});

test('leaving midway stores nothing', async () => {
  const { database } = await renderSuperCheck('HKL08');
  await answerQuestions('No');
  await pressControl('Back');
  await pressControl('Close');
  expect(await loadSuperCheck(database, 'HKL08')).toBeNull();
});

describe('a failed save', () => {
  async function finishCheckOnFullDisk() {
    const services = await renderSuperCheck('HKL08');
    services.scenario.updateState({ disk: 'full' });
    await answerQuestions('Yes', 'Yes');
    return services;
  }

  test('is shown beside the result', async () => {
    await finishCheckOnFullDisk();
    expect(screen.getByText("Couldn't save this check")).toBeOnTheScreen();
    expect(screen.getByText("It's a Super")).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { database, scenario } = await finishCheckOnFullDisk();
    scenario.updateState({ disk: 'working' });
    await pressControl('Save again');
    expect(await loadSuperCheck(database, 'HKL08')).toMatchObject({
      paint: 'yes',
      tires: 'yes',
    });
  });
});
