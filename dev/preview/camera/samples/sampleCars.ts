import type { ColorFamily } from '../../../../src/domain/catalog';

export interface SampleCar {
  toyNumber: string;
  name: string;
  series: string;
  collectorNumber?: string;
  colorFamily: ColorFamily;
}

export const SAMPLE_CARS = {
  supra: {
    toyNumber: 'HKL08',
    name: "'82 Toyota Supra",
    series: "The '80s 10/10",
    collectorNumber: '167/250',
    colorFamily: 'red',
  },
  volvo: {
    toyNumber: 'HKG27',
    name: 'Volvo P1800 Gasser',
    series: 'Dream Garage 1/5',
    collectorNumber: '1/250',
    colorFamily: 'green',
  },
  sampleCoupe: {
    toyNumber: 'HKG12',
    name: 'Sample Coupe',
    series: 'Sample',
    colorFamily: 'blue',
  },
  super2026: {
    toyNumber: 'JJM16',
    name: 'Ford Mustang GTD',
    series: 'Factory Fresh 3/5',
    colorFamily: 'blue',
  },
  super2027: {
    toyNumber: 'JPD29',
    name: "'88 Mitsubishi Starion",
    series: 'Factory Fresh 3/5',
    collectorNumber: '118/250',
    colorFamily: 'teal',
  },
  treasureHunt2027: {
    toyNumber: 'JPD10',
    name: 'El Segundo Coupe',
    series: 'Hall of Famers 1/5',
    colorFamily: 'yellow',
  },
  /** The regular version of a 2026 Super, which Peg Check must not outline. */
  regular2026: {
    toyNumber: 'JJK07',
    name: 'Lotus Sport Elise',
    series: 'Compact Kings 7/10',
    colorFamily: 'orange',
  },
} satisfies Record<string, SampleCar>;
