import type { ReactElement } from 'react';

import {
  getBaseCodeStatus,
  type BaseCode,
  type BaseCodeStatus,
} from '../../domain/baseCode';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice, type NoticeProps } from '../common/Notice';

function buildNotice(
  { code, week, year }: BaseCode,
  status: BaseCodeStatus,
): NoticeProps {
  const productionDate =
    year === null
      ? `Made in week ${week}. Its year letter isn't on record yet.`
      : `Made in week ${week} of ${year}.`;
  switch (status) {
    case 'known':
      return {
        tone: 'success',
        title: `${code} is a known code for this release`,
        message: productionDate,
      };
    case 'unknown':
      return {
        title: `${code} isn't recorded for this release`,
        message: `${productionDate} Collectors haven't logged every code, so this doesn't count against your car.`,
      };
    case 'noRecordedCodes':
      return {
        title: `No recorded codes to compare ${code} with`,
        message: `${productionDate} This doesn't count against your car.`,
      };
  }
}

interface BaseCodeResultProps {
  baseCode: BaseCode;
  knownCodes: string[];
}

export function BaseCodeResult({
  baseCode,
  knownCodes,
}: BaseCodeResultProps): ReactElement {
  const notice = buildNotice(baseCode, getBaseCodeStatus(baseCode, knownCodes));
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return <Notice {...notice} />;
}
