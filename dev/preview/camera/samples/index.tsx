import { renderToStaticMarkup } from 'react-dom/server';

import { CarBase } from './CarBase';
import { CardBack, CardFront } from './cards';
import { SAMPLE_CARS } from './sampleCars';
import { Scene } from './Scene';

/** Fits a card into Scan's guide. */
const GUIDE_TRANSFORM = 'rotate(-2) scale(1.56)';

const SAMPLES = {
  HKL08: <CardBack car={SAMPLE_CARS.supra} transform={GUIDE_TRANSFORM} />,
  HKG27: <CardBack car={SAMPLE_CARS.volvo} transform={GUIDE_TRANSFORM} />,
  HKG12: <CardBack car={SAMPLE_CARS.sampleCoupe} transform={GUIDE_TRANSFORM} />,
  front: <CardFront car={SAMPLE_CARS.supra} transform={GUIDE_TRANSFORM} />,
  base: <CarBase />,
  pegs: (
    <>
      <CardFront car={SAMPLE_CARS.volvo} transform="translate(-450 -190)" />
      <CardBack car={SAMPLE_CARS.super2026} transform="translate(0 -190)" />
      <CardFront car={SAMPLE_CARS.supra} transform="translate(450 -190)" />
      <CardBack
        car={SAMPLE_CARS.treasureHunt2027}
        transform="translate(-450 430)"
      />
      <CardBack car={SAMPLE_CARS.regular2026} transform="translate(0 430)" />
      <CardFront car={SAMPLE_CARS.super2027} transform="translate(450 430)" />
    </>
  ),
};

export type SampleName = keyof typeof SAMPLES;

export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

/** Renders a sample to the data URL of an SVG image. */
export function renderSampleUrl(name: SampleName): string {
  const html = renderToStaticMarkup(
    <Scene backdrop={name === 'pegs' ? 'pegboard' : 'table'}>
      {SAMPLES[name]}
    </Scene>,
  );
  // Serializing as XML adds the namespaces that an SVG image requires.
  const svg = new XMLSerializer().serializeToString(
    document.createRange().createContextualFragment(html),
  );
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
