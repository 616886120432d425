import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { hasFilters, type SearchRequest } from '../../domain/searchFilters';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface NoResultsProps {
  request: SearchRequest;
  onChange: (changes: Partial<SearchRequest>) => void;
}

export function NoResults({ request, onChange }: NoResultsProps): ReactElement {
  const { message, ...action } = hasFilters(request.filters)
    ? {
        message: 'Your filters may be hiding it.',
        label: 'Clear filters',
        onPress: () => onChange({ filters: {} }),
      }
    : {
        message: 'Try fewer words, or the toy number on the back of the card.',
        label: 'Clear search',
        onPress: () => onChange({ text: '' }),
      };
  return (
    <ScrollContent>
      <EmptyState
        icon={SearchX}
        bodyStyle="hatchback"
        colorFamily="teal"
        title="No releases found"
        message={message}
        actions={[action]}
      />
    </ScrollContent>
  );
}
