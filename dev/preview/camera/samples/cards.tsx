import type { ReactElement, ReactNode } from 'react';

import { CarArtwork } from '../../../../src/components/artwork/CarArtwork';
import { PAINTS } from '../../../../src/components/artwork/paints';
import { selectBodyStyle } from '../../../../src/domain/bodyStyle';
import type { SampleCar } from './sampleCars';
import { INK_COLOR, PAPER_COLOR } from './Scene';

interface CardProps {
  car: SampleCar;
  /** Positions the card, which is 400 × 560 and centered on the origin. */
  transform: string;
}

export function CardBack({ car, transform }: CardProps): ReactElement {
  return (
    <CardBoard transform={transform}>
      <g fill={PAPER_COLOR} textAnchor="middle">
        <text x={200} y={96} fontSize={32} letterSpacing={2}>
          {`${car.toyNumber}-N9C0`}
        </text>
        <text x={200} y={172} fontSize={24}>
          {car.name.toUpperCase()}
        </text>
        <text x={200} y={202} fontSize={17} opacity={0.75}>
          {car.series}
        </text>
      </g>
      <rect x={28} y={226} width={344} height={170} rx={14} opacity={0.22} />
      <Car car={car} x={50} y={252} width={300} />
      <path
        d="M33 436 H160 M33 462 H182 M33 488 H128 M33 514 H170"
        stroke={PAPER_COLOR}
        strokeOpacity={0.2}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <rect x={216} y={428} width={156} height={94} rx={6} fill={PAPER_COLOR} />
      <path
        d="M230 475 H358"
        stroke={INK_COLOR}
        strokeWidth={68}
        strokeDasharray="2 2 5 2 2 4 3 2 6 3 2 2 3 5"
      />
    </CardBoard>
  );
}

export function CardFront({ car, transform }: CardProps): ReactElement {
  return (
    <CardBoard transform={transform}>
      <path
        d="M0 236 L400 116 V196 L0 316Z"
        fill={PAINTS[car.colorFamily].base}
      />
      <path d="M0 212 L400 92 V104 L0 224Z" fill={PAPER_COLOR} opacity={0.3} />
      <g fill={PAPER_COLOR}>
        <text x={376} y={48} fontSize={22} textAnchor="end">
          {car.collectorNumber}
        </text>
        <text x={28} y={104} fontSize={24}>
          {car.series.toUpperCase()}
        </text>
        <text
          x={200}
          y={520}
          fontSize={27}
          letterSpacing={0.5}
          textAnchor="middle"
        >
          {car.name.toUpperCase()}
        </text>
      </g>
      <Car car={car} x={44} y={326} width={312} />
      <rect
        x={28}
        y={286}
        width={344}
        height={176}
        rx={28}
        fill={PAPER_COLOR}
        fillOpacity={0.12}
        stroke={PAPER_COLOR}
        strokeOpacity={0.3}
        strokeWidth={3}
      />
    </CardBoard>
  );
}

interface CardBoardProps {
  transform: string;
  children: ReactNode;
}

function CardBoard({ transform, children }: CardBoardProps): ReactElement {
  return (
    <g transform={`${transform} translate(-200 -280)`}>
      <rect x={4} y={10} width={400} height={560} rx={22} opacity={0.35} />
      <rect width={400} height={560} rx={20} fill="url(#card)" />
      <rect x={156} y={22} width={88} height={20} rx={10} fill="#1D1D20" />
      {children}
    </g>
  );
}

interface CarProps {
  car: SampleCar;
  x: number;
  y: number;
  width: number;
}

function Car({ car, ...frame }: CarProps): ReactElement {
  return (
    <foreignObject {...frame} height={frame.width / 2}>
      <CarArtwork
        bodyStyle={selectBodyStyle(car.name)}
        colorFamily={car.colorFamily}
      />
    </foreignObject>
  );
}
