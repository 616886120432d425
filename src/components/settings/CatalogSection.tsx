import CarFront from 'lucide-react-native/icons/car-front';
import Database from 'lucide-react-native/icons/database';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import {
  useCatalogStatus,
  useCatalogUpdate,
} from '../../hooks/useCatalogUpdate';
import { useIsOnline } from '../../hooks/useDeviceState';
import { ApiError } from '../../services/api/errors';
import type { CatalogUpdate } from '../../services/catalogUpdateService';
import { InvalidDeltaError } from '../../services/database/catalogDeltaInstaller';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Notice, type NoticeProps } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';

const OFFLINE_NOTICE: NoticeProps = {
  icon: WifiOff,
  title: 'Connect to update the catalog',
  message: 'Search and chase lists keep working offline.',
};

export function CatalogSection(): ReactElement {
  const status = useCatalogStatus();
  const update = useCatalogUpdate();
  const isOnline = useIsOnline();
  return (
    <>
      <SectionHeader title="Catalog" />
      <ListCard>
        <ListRow
          icon={Database}
          title="Catalog version"
          description="Checks for updates once a day"
          value={status?.version.toString()}
        />
        <ListRow
          icon={CarFront}
          title="Releases on this phone"
          value={status?.releaseCount.toLocaleString('en-US')}
        />
      </ListCard>
      {!isOnline && <Notice {...OFFLINE_NOTICE} />}
      {isOnline && update.data && <Notice {...describeUpdate(update.data)} />}
      {isOnline && update.error && (
        <Notice {...describeFailure(update.error)} />
      )}
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={update.isPending ? 'Updating catalog…' : 'Update catalog'}
        onPress={update.mutate}
        isBusy={update.isPending}
        isDisabled={!isOnline}
      />
    </>
  );
}

function describeUpdate({
  hasNewVersion,
  changedReleaseCount,
}: CatalogUpdate): NoticeProps {
  return {
    tone: 'success',
    title: hasNewVersion ? 'Catalog updated' : 'Your catalog is up to date',
    message:
      changedReleaseCount > 0
        ? `${formatCount(changedReleaseCount, 'release')} added or changed.`
        : undefined,
  };
}

function describeFailure(error: Error): NoticeProps {
  const isServerFailure =
    error instanceof ApiError || error instanceof InvalidDeltaError;
  return {
    tone: 'error',
    title: "Couldn't update the catalog",
    message: isServerFailure
      ? 'Your current version still works. Try again later.'
      : 'Your current version still works. Free up some storage and try again.',
  };
}
