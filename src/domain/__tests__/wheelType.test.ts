import { describeWheelType } from '../wheelType';

test.each([
  ['RR10SP', 'Real Riders, 10-spoke'],
  ['RR', 'Real Riders'],
  ['RR6SPM', 'Real Riders, 6-spoke modern'],
  ['RRSteelie', 'Real Riders, steelie'],
  ['WWDDRR', 'Real Riders, whitewall deep dish'],
  ['ORRR8DOT', 'Real Riders, off-road 8-dot'],
  ['5SP', '5-spoke'],
  ['RL', 'Redline'],
  ['WWBW', 'Whitewall basic wheel'],
  ['Micro5SP', 'Micro 5-spoke'],
  ['5SP or OH5', '5-spoke or open-hole 5-spoke'],
  ['RRA & RRE', 'Real Riders, aero & Real Riders, exotic'],
])('describes %s as "%s"', (wheelType, expected) => {
  expect(describeWheelType(wheelType)).toBe(expected);
});

test('returns an unknown code unchanged', () => {
  expect(describeWheelType('GFC3')).toBe('GFC3');
});

test('keeps the code of Real Riders with an unknown rim', () => {
  expect(describeWheelType('RRF52O')).toBe('Real Riders (RRF52O)');
});

test('does not apply a Real Riders rim name to a plastic wheel', () => {
  expect(describeWheelType('ORS')).toBe('ORS');
});
