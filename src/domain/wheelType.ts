import { joinParts } from './text';

/** Codes that precede a rim code, or stand alone, and describe the tire. */
const TIRE_NAMES = new Map([
  ['GY', 'Goodyear'],
  ['GYE', 'Goodyear'],
  ['OR', 'off-road'],
  ['RL', 'redline'],
  ['WL', 'white line'],
  ['WW', 'whitewall'],
]);

const RIM_NAMES = new Map([
  ['AERODISC', 'aero disc'],
  ['BLING', 'Bling'],
  ['BLOR', 'beadlock off-road'],
  ['BW', 'basic wheel'],
  ['C4SP', '4-spoke'],
  ['D6DOT', '6-dot'],
  ['DD', 'deep dish'],
  ['DD8', 'deep dish 8-spoke'],
  ['DDNCRL', 'deep dish Neo-Classics redline'],
  ['DISH', 'dish'],
  ['FC3', 'FC 3-spoke'],
  ['J5', 'Japanese 5-spoke'],
  ['L4', 'lipped 4-spoke'],
  ['LW', 'lace'],
  ['LW5', 'Larry Wood 5-spoke'],
  ['MC5', 'MC 5-spoke'],
  ['MD', 'moon disc'],
  ['MICRO5SP', 'micro 5-spoke'],
  ['MINIC4SP', 'mini 4-spoke'],
  ['NCRL', 'Neo-Classics redline'],
  ['OH5', 'open-hole 5-spoke'],
  ['PR5', 'PR 5-spoke'],
  ['RA6', 'RA 6-spoke'],
  ['RSW', 'retro slot'],
  ['SB', 'saw blade'],
  ['TRAP5', 'trapezoid 5-spoke'],
  ['UH', 'Ultra Hots'],
  ['WSP', 'wire-spoke'],
  ['Y5', 'Y 5-spoke'],
]);

/** Rim codes that have this meaning only on Real Riders. */
const REAL_RIDERS_RIM_NAMES = new Map([
  ['A', 'aero'],
  ['C', 'Cobra'],
  ['CDD', 'deep dish'],
  ['D7', 'Davin 7-spoke'],
  ['DRAGD', 'drag dish'],
  ['DRAGS', 'drag'],
  ['E', 'exotic'],
  ['EX', 'exotic'],
  ['MAG', 'mag'],
  ['PRF', 'Preferred'],
  ['S', 'steelie'],
  ['STEELIE', 'steelie'],
  ['T', 'turbine'],
]);

/** Matches each code of a value such as "RR10SP or RRE" or "RRA & RRE". */
const CODE_PATTERN = /\b(?!or\b)\w+/g;

/** Captures the tire code and the rim code around an optional "RR". */
const CODE_PARTS_PATTERN = /^(GYE?|OR|RL|WL|WW)?(?:RR)?(.*?)(?:RR)?$/;

/** Tells whether `wheelType` includes Real Riders, the rubber-tired wheels. */
export function hasRealRiders(wheelType: string): boolean {
  return wheelType.includes('RR');
}

function findRimName(code: string, isRealRiders: boolean): string | undefined {
  const [, count, shape] = /^(\d+)(SPM?|DOT)$/.exec(code) ?? [];
  if (count) {
    const name = `${count}-${shape === 'DOT' ? 'dot' : 'spoke'}`;
    return shape === 'SPM' ? `${name} modern` : name;
  }
  const name = isRealRiders ? REAL_RIDERS_RIM_NAMES.get(code) : undefined;
  return name ?? RIM_NAMES.get(code);
}

function describeCode(code: string): string {
  const isRealRiders = hasRealRiders(code);
  const [, tireCode = '', rimCode = ''] =
    CODE_PARTS_PATTERN.exec(code.toUpperCase()) ?? [];
  const rimName = findRimName(rimCode, isRealRiders);
  if (rimCode && !rimName) {
    return isRealRiders ? `Real Riders (${code})` : code;
  }
  const style = joinParts([TIRE_NAMES.get(tireCode), rimName], ' ');
  return isRealRiders ? joinParts(['Real Riders', style], ', ') : style;
}

/**
 * Translates a wheel type into collectors' words: "RR10SP" is "Real Riders,
 * 10-spoke". A code without a known name is returned unchanged.
 */
export function describeWheelType(wheelType: string): string {
  return wheelType
    .replace(CODE_PATTERN, describeCode)
    .replace(/^[a-z]/, letter => letter.toUpperCase());
}
