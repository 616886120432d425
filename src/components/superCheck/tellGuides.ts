import type { ImageProps } from 'expo-image';
import Eye from 'lucide-react-native/icons/eye';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Hand from 'lucide-react-native/icons/hand';
import Sun from 'lucide-react-native/icons/sun';

import paintRegular from '../../assets/references/paintRegular.webp';
import paintRegularDiagram from '../../assets/references/paintRegularDiagram.webp';
import paintSuper from '../../assets/references/paintSuper.webp';
import paintSuperDiagram from '../../assets/references/paintSuperDiagram.webp';
import tiresRegular from '../../assets/references/tiresRegular.webp';
import tiresRegularDiagram from '../../assets/references/tiresRegularDiagram.webp';
import tiresSuper from '../../assets/references/tiresSuper.webp';
import tiresSuperDiagram from '../../assets/references/tiresSuperDiagram.webp';
import type { Condition } from '../../domain/sale';
import type { Tell } from '../../domain/superCheck';
import type { BadgeProps } from '../common/Badge';
import type { IconListItemProps } from '../common/IconListItem';
import type { DiagramProps } from './Diagram';

export const VERSIONS = ['super', 'regular'] as const;

export type Version = (typeof VERSIONS)[number];

export const VERSION_BADGES: Record<Version, BadgeProps> = {
  super: { label: 'Super', color: 'superTreasureHunt' },
  regular: { label: 'Regular' },
};

export const REFERENCE_ASPECT_RATIO = 400 / 360;

interface Reference {
  image: ImageProps['source'];
  caption: string;
  diagram: DiagramProps;
}

interface TellGuide {
  name: string;
  question: string;
  /** What a typical Super has. */
  feature: string;
  references: Record<Version, Reference>;
  tips: Record<Condition, IconListItemProps[]>;
  /** How to settle an unsure answer. */
  recheckTip: IconListItemProps;
}

export const TELL_GUIDES: Record<Tell, TellGuide> = {
  paint: {
    name: 'Paint',
    question: 'Is the paint a deep metallic spectral finish?',
    feature: 'Spectral paint',
    references: {
      super: {
        image: paintSuper,
        caption: 'Metal glows under a tinted coat',
        diagram: {
          source: paintSuperDiagram,
          legend: [
            'A tinted, see-through coat lets light in.',
            'Bright metal mirrors it back out.',
          ],
        },
      },
      regular: {
        image: paintRegular,
        caption: 'Solid color, even if it has flakes',
        diagram: {
          source: paintRegularDiagram,
          legend: [
            'Solid paint stops light. Flakes only glitter.',
            'The metal never shows through.',
          ],
        },
      },
    },
    tips: {
      carded: [
        {
          icon: Flashlight,
          text: 'Tilt the card under a light. Spectral paint swings from bright to almost black.',
        },
        { icon: Eye, text: 'Glitter alone is metal-flake, not spectral.' },
      ],
      loose: [
        {
          icon: Flashlight,
          text: 'Turn the car under a lamp. Spectral paint shines like a colored mirror.',
        },
        { icon: Eye, text: 'Judge a panel that has no graphics on it.' },
      ],
    },
    recheckTip: {
      icon: Flashlight,
      text: 'Hold it beside any regular car and tilt both under one light. Spectral paint swings further, from bright to almost black.',
    },
  },
  tires: {
    name: 'Tires',
    question: 'Are the tires rubber on a two-piece wheel?',
    feature: 'Rubber tires',
    references: {
      super: {
        image: tiresSuper,
        caption: 'Matte, treaded tire on a separate rim',
        diagram: {
          source: tiresSuperDiagram,
          legend: [
            'A soft rubber tire, usually with tread.',
            'A separate rim that the tire fits over.',
          ],
        },
      },
      regular: {
        image: tiresRegular,
        caption: 'One glossy piece with a printed rim',
        diagram: {
          source: tiresRegularDiagram,
          legend: [
            'Hard, smooth plastic that reflects light.',
            'The rim is only color on the same piece.',
          ],
        },
      },
    },
    tips: {
      carded: [
        {
          icon: Eye,
          text: 'Look through the end of the blister for tread, and for a seam around the rim.',
        },
        { icon: Sun, text: 'Rubber stays dull under light. Plastic shines.' },
      ],
      loose: [
        {
          icon: Hand,
          text: 'Press a tire gently with a fingernail. Rubber gives a little, and plastic stays hard.',
        },
        { icon: Eye, text: 'Look for a seam between tire and rim.' },
      ],
    },
    recheckTip: {
      icon: Sun,
      text: "Shine your phone's light on the edge of a tire. Plastic throws back a sharp white line. Rubber stays dull.",
    },
  },
};
