import { Linking } from 'react-native';

import { openHttpsUrl } from '../links';

const openUrl = jest.spyOn(Linking, 'openURL');

beforeEach(() => openUrl.mockReset());

test('opens an https URL', async () => {
  expect(await openHttpsUrl('https://example.com/sale')).toBe(true);
  expect(openUrl).toHaveBeenCalledWith('https://example.com/sale');
});

test.each([
  'http://example.com',
  'tel:5550100',
  'app://open?https://a',
  'https://',
  '',
])('does not open "%s"', async url => {
  expect(await openHttpsUrl(url)).toBe(false);
  expect(openUrl).not.toHaveBeenCalled();
});

test('resolves to false when the system cannot open the URL', async () => {
  openUrl.mockRejectedValue(new Error('No activity found'));

  expect(await openHttpsUrl('https://example.com/sale')).toBe(false);
});
