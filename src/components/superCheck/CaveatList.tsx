import type { ReactElement } from 'react';

import type { Caveat } from '../../domain/superCaveats';
import { Notice, type NoticeProps } from '../common/Notice';

const CAVEAT_NOTICES: Record<Caveat, NoticeProps> = {
  incompleteList: {
    title: "This list isn't complete yet",
    message:
      'Supers are revealed through the year. Update the catalog in Settings later, and this result follows the new list.',
  },
  sharedNumber: {
    title: 'One number, two cars',
    message:
      "A 2007 or 2008 Super shares its number with the regular Treasure Hunt. The catalog adds an S to the Super's, but don't expect it on the card.",
  },
  beforeSupers: {
    title: 'Supers began in 2007',
    message:
      'An older car can have spectral paint or rubber tires, and be valuable, without being a Super.',
  },
  earlyTreasureHunt: {
    title: 'Still a Treasure Hunt',
    message:
      'Many Treasure Hunts of 1995–96 and 2000–06 have rubber tires, so they can be mistaken for Supers.',
  },
  regularTreasureHunt: {
    title: 'Still a Treasure Hunt',
    message: "This release is on its year's regular Treasure Hunt list.",
  },
  premiumLine: {
    title: 'Premium cars have rubber tires too',
    message:
      'Some premium lines and exclusives also have spectral paint. Only a release on the list is a Super.',
  },
};

export function CaveatList({ caveats }: { caveats: Caveat[] }): ReactElement {
  return (
    <>
      {caveats.map(caveat => (
        <Notice key={caveat} {...CAVEAT_NOTICES[caveat]} />
      ))}
    </>
  );
}
