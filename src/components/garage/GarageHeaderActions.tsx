import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useGarageExport } from '../../hooks/useGarageExport';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

export function GarageHeaderActions({
  canExport,
}: {
  canExport: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { isExporting, startExport } = useGarageExport();
  return (
    <>
      {canExport && (
        <Chip
          label="Export CSV"
          leadingIcon={isCompact ? undefined : Share}
          isDisabled={isExporting}
          onPress={startExport}
        />
      )}
      <IconButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
