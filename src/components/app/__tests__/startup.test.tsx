import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

test('shows the five tabs after a first launch without network', async () => {
  await renderApp('Scan', { scenario: { network: 'offline' } });

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

describe('when the database fails at start-up', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  test.each(['full', 'unreadable'] as const)(
    'shows the error screen for a disk that is %s',
    async disk => {
      await renderApp('Scan', { scenario: { disk } });

      expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    },
  );

  test('starts on retry once the failure has ended', async () => {
    const { scenario } = await renderApp('Scan', {
      scenario: { disk: 'full' },
    });
    scenario.updateState({ disk: 'working' });

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Scan' })).toBeOnTheScreen();
  });
});
