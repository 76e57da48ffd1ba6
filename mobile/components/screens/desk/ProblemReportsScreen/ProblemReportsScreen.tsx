import {formatMoney} from '@repside/contract/money';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listProblemReportsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {decideProblemReport} from '@/generated/sdk.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {formatVenueTime} from '@/utils/displayTime';
import {ReportCard} from '../ReportCard/ReportCard';
import {QueuePage} from '../QueuePage/QueuePage';

export const ProblemReportsScreen: FC<ScreenProps<'ProblemReports'>> = ({navigation}) => {
  const query = useInfiniteQuery({...listProblemReportsInfiniteOptions(), ...CURSOR_PAGING});
  return (
    <QueuePage
      title="Problem reports"
      emptyText="When a family reports a problem with a session, its payment waits here for your decision."
      query={query}
      renderCase={(report) => (
        <ReportCard
          name={report.trainerName}
          subtitle={`With ${report.athleteName}\n${formatVenueTime(report.startAt, 'dayTime', report.timeZone)}`}
          onOpenPerson={() => navigation.navigate('TrainerRecord', {trainerId: report.trainerId})}
          sendDecision={(decision) => decideProblemReport({path: {id: report.bookingId}, body: {decision}})}
          options={[
            {
              decision: 'release',
              label: 'Release',
              confirmLabel: 'Release the payment',
              text: `${report.trainerName} is paid for the session, and ${report.payerName} gets no refund. This can’t be undone.`,
              successTitle: 'Payment released',
            },
            {
              decision: 'refund',
              label: 'Refund',
              confirmLabel: `Refund ${formatMoney(report.paidCents)}`,
              text: `${report.payerName} gets a full refund, and ${report.trainerName} earns nothing for the session. This can’t be undone.`,
              successTitle: 'Refund on its way',
            },
          ]}
        >
          <View className="gap-5 rounded-md bg-page p-12">
            <Typography variant="label" tone="muted">{report.payerName} · {formatVenueTime(report.reportedAt, 'monthDay')}</Typography>
            <Typography>{report.description}</Typography>
          </View>
          <View className="flex-row items-center justify-between">
            <Typography variant="strong">Payment on hold</Typography>
            <Typography variant="figure">{formatMoney(report.paidCents)}</Typography>
          </View>
        </ReportCard>
      )}
    />
  );
};
