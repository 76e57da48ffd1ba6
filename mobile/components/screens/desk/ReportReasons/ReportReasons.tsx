import {formatCount} from '@repside/contract/text';
import {uniq} from 'es-toolkit';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {formatVenueTime} from '@/utils/displayTime';

export const ReportReasons: FC<{report: {reportCount: number; reasons: string[]; reportedAt: string}}> = ({report}) => (
  <Callout
    variant="waiting"
    title={`${formatCount(report.reportCount, 'report')} since ${formatVenueTime(report.reportedAt, 'monthDay')}`}
    text={uniq(report.reasons).join(' · ')}
  />
);
