import type { ReactElement } from 'react';

import type { useStoreRequest } from '../../hooks/usePurchase';
import { Notice } from '../common/Notice';
import { describeFailure, RESULT_NOTICES } from './paywallTexts';

export interface StoreRequestProps {
  storeRequest: ReturnType<typeof useStoreRequest>;
}

/** Explains a purchase or restore that ended without Pro. */
export function StoreRequestNotice({
  storeRequest,
}: StoreRequestProps): ReactElement | null {
  if (storeRequest.isError) {
    return <Notice {...describeFailure(storeRequest.variables)} />;
  }
  const notice = storeRequest.data && RESULT_NOTICES[storeRequest.data.status];
  return notice ? <Notice {...notice} /> : null;
}
