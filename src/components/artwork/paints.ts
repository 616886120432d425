import type { ColorFamily } from '../../domain/catalog';

export interface Paint {
  base: string;
  highlight: string;
  shadow: string;
}

export const PAINTS: Record<ColorFamily, Paint> = {
  red: { base: '#D81F35', highlight: '#FF8A86', shadow: '#5C0714' },
  orange: { base: '#F07D16', highlight: '#FFC58A', shadow: '#6E3003' },
  yellow: { base: '#EDBE16', highlight: '#FFF0A3', shadow: '#6F5403' },
  gold: { base: '#C79A35', highlight: '#F8E3A6', shadow: '#54390A' },
  green: { base: '#17A05A', highlight: '#8FE8B4', shadow: '#053E21' },
  teal: { base: '#12A5A8', highlight: '#92EEEA', shadow: '#044245' },
  blue: { base: '#1F6FE0', highlight: '#8FC1FF', shadow: '#082A63' },
  purple: { base: '#8438D6', highlight: '#CFA4FF', shadow: '#30105A' },
  pink: { base: '#E8479B', highlight: '#FFB0D8', shadow: '#62103C' },
  brown: { base: '#8F5A32', highlight: '#D9A97E', shadow: '#371D0B' },
  black: { base: '#353945', highlight: '#7C8496', shadow: '#101217' },
  gray: { base: '#6D7482', highlight: '#B4BAC6', shadow: '#292D35' },
  silver: { base: '#9FA8B8', highlight: '#EEF2F8', shadow: '#414857' },
  white: { base: '#D5DAE4', highlight: '#FFFFFF', shadow: '#6F7787' },
  other: { base: '#5B7196', highlight: '#B5C6E2', shadow: '#1F2A3E' },
};
