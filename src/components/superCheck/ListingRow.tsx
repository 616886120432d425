import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { FIRST_SUPER_YEAR } from '../../domain/chaseLists';
import type { Tell } from '../../domain/superCheck';
import { getTellListing } from '../../domain/superListing';
import type { SuperVersions } from '../../domain/superVersions';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

const FIELD_NAMES: Record<Tell, string> = { paint: 'color', tires: 'wheels' };

interface ListingRowProps {
  tell: Tell;
  year: number;
  versions: SuperVersions | null;
}

function describeListing({ tell, year, versions }: ListingRowProps): {
  title: string;
  description: string;
} {
  if (!versions) {
    return {
      title: 'No Super to compare with',
      description:
        year < FIRST_SUPER_YEAR
          ? `Supers began in ${FIRST_SUPER_YEAR}.`
          : `This casting isn't on the ${year} Super list.`,
    };
  }
  const field = FIELD_NAMES[tell];
  const listing = getTellListing(tell, versions);
  return listing
    ? {
        title: listing.superValue,
        description: `Listed ${field} of the ${year} Super`,
      }
    : {
        title: `No ${field} listed for this Super`,
        description: 'Go by the pictures and the tips.',
      };
}

/** What the list of `year` says about `tell` for the casting's Super. */
export function ListingRow(props: ListingRowProps): ReactElement {
  return (
    <ListCard>
      <ListRow icon={BookOpen} {...describeListing(props)} />
    </ListCard>
  );
}
