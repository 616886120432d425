import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useDeviceState';
import type { useStoreRequest } from '../../hooks/usePurchase';
import { Notice, type NoticeProps } from '../common/Notice';
import {
  describeFailure,
  OFFLINE_NOTICE,
  RESULT_NOTICES,
} from './paywallTexts';

export interface StoreRequestProps {
  storeRequest: ReturnType<typeof useStoreRequest>;
}

/** Explains a purchase or restore that ended without Pro. */
export function StoreRequestNotice({
  storeRequest,
}: StoreRequestProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (storeRequest.isError) {
    const failure = isOnline
      ? describeFailure(storeRequest.variables)
      : OFFLINE_NOTICE;
    return <Notice {...failure} />;
  }
  const notice = storeRequest.data && RESULT_NOTICES[storeRequest.data.status];
  return notice ? <AnnouncedNotice {...notice} /> : null;
}

/** `Notice` itself does not announce the info tone to screen readers. */
function AnnouncedNotice(notice: NoticeProps): ReactElement {
  useAnnouncement(notice.title);
  return <Notice {...notice} />;
}
