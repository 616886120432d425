import type { ReactElement, ReactNode } from 'react';

import fontDataUrl from '../../../../src/assets/fonts/Manrope-Bold.ttf?inline';

/** The size of a sample in pixels, with a phone camera's 3:4 aspect ratio. */
const SCENE_SIZE = { width: 1500, height: 2000 };

export const INK_COLOR = '#101828';

export const PAPER_COLOR = '#F4F6FA';

interface SceneProps {
  backdrop: 'table' | 'pegboard';
  /** Drawn with the origin at the center of the scene. */
  children: ReactNode;
}

/** A self-contained SVG document: an image cannot load the page's fonts. */
export function Scene({ backdrop, children }: SceneProps): ReactElement {
  const { width, height } = SCENE_SIZE;
  return (
    <svg
      {...SCENE_SIZE}
      viewBox={`0 0 ${width} ${height}`}
      fontFamily="Sample"
      wordSpacing={3}
      textRendering="geometricPrecision"
    >
      <style>{`@font-face { font-family: Sample; src: url(${fontDataUrl}) }`}</style>
      <defs>
        <radialGradient id="table" r={0.7}>
          <stop offset={0} stopColor="#4A443B" />
          <stop offset={1} stopColor="#1B1916" />
        </radialGradient>
        <pattern
          id="pegboard"
          width={75}
          height={75}
          patternUnits="userSpaceOnUse"
        >
          <rect width={75} height={75} fill="#2A2B30" />
          <circle cx={37.5} cy={37.5} r={7} fill="#101114" />
        </pattern>
        <linearGradient id="card" x2={0.6} y2={1}>
          <stop offset={0} stopColor="#2468CC" />
          <stop offset={1} stopColor="#123A80" />
        </linearGradient>
        <linearGradient id="metal" x2={0.15} y2={1}>
          <stop offset={0} stopColor="#D3D8E0" />
          <stop offset={1} stopColor="#8C95A4" />
        </linearGradient>
      </defs>
      <rect {...SCENE_SIZE} fill={`url(#${backdrop})`} />
      <g transform={`translate(${width / 2} ${height / 2})`}>{children}</g>
    </svg>
  );
}
