import type { ReactElement } from 'react';

import { PAINTS } from '../../../../src/components/artwork/paints';

const AXLE_POSITIONS = [-245, 245];
const RIVET_POSITIONS = [-340, 340];

/** The underside of a loose '82 Toyota Supra, centered on the origin. */
export function CarBase(): ReactElement {
  return (
    <>
      <rect x={-416} y={-146} width={850} height={330} rx={80} opacity={0.35} />
      <rect
        x={-425}
        y={-165}
        width={850}
        height={330}
        rx={76}
        fill={PAINTS.red.base}
      />
      <rect
        x={-408}
        y={-148}
        width={816}
        height={296}
        rx={62}
        fill="url(#metal)"
      />
      {AXLE_POSITIONS.map(x => (
        <g key={x} fill="#121317" stroke="#3A3E48" strokeWidth={4}>
          <rect x={x - 68} y={-184} width={136} height={72} rx={16} />
          <rect x={x - 68} y={112} width={136} height={72} rx={16} />
        </g>
      ))}
      {RIVET_POSITIONS.map(x => (
        <g key={x}>
          <circle cx={x} r={32} fill="#8891A0" />
          <circle cx={x} r={22} fill="#E4E8EE" />
          <circle cx={x} r={9} fill="#A7AFBC" />
        </g>
      ))}
      <g fill="none" stroke="#7D8696" strokeWidth={4} strokeLinecap="round">
        <rect x={-280} y={-92} width={560} height={184} rx={16} />
        <path d="M-150 -122 H150 M-150 122 H150" />
      </g>
      <g fill="#363D4A" textAnchor="middle" letterSpacing={2}>
        <text y={-34} fontSize={42}>
          '82 TOYOTA SUPRA
        </text>
        <text y={16} fontSize={32}>
          ©2022 MALAYSIA
        </text>
        <text x={-110} y={68} fontSize={36}>
          HKG87
        </text>
        <text x={130} y={68} fontSize={36}>
          S14
        </text>
      </g>
    </>
  );
}
