import { expectText, openScreen, pressControl, test } from './support/app';

test('acceptance 11: the 1995 chase list shows its entries offline', async ({
  page,
}) => {
  await openScreen(page, 'ChaseLists', { network: 'offline' });

  await pressControl(page, /^Year/);
  await pressControl(page, '1995', 'radio');

  await expectText(page, '0 of 12 owned');
  await expectText(page, "'67 Camaro");
});
