import {formatMoney} from '@repside/contract/money';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listProblemReportsOptions} from '@/generated/@tanstack/react-query.gen';
import {decideProblemReport} from '@/generated/sdk.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {formatVenueTime} from '@/utils/displayTime';
import {ReportDecisions} from '../ReportDecisions/ReportDecisions';
import {ReportQueuePage} from '../ReportQueuePage/ReportQueuePage';

export const ProblemReportsScreen: FC<ScreenProps<'ProblemReports'>> = ({navigation}) => {
  const query = useQuery(listProblemReportsOptions());
  return (
    <ReportQueuePage
      title="Problem reports"
      emptyText="When a family reports a problem with a session, its payment waits here for your decision."
      query={query}
      renderReport={(report) => (
        <Card key={report.bookingId} className="gap-12">
          <ListRow
            className="py-0"
            leading={<Avatar name={report.trainerName} size={48} />}
            title={report.trainerName}
            subtitle={`With ${report.athleteName}\n${formatVenueTime(report.startAt, 'dayTime', report.timeZone)}`}
            trailing={<Typography variant="figure">{formatMoney(report.paidCents)}</Typography>}
            onPress={() => navigation.navigate('TrainerRecord', {trainerId: report.trainerId})}
          />
          <View className="gap-5 rounded-md bg-page p-12">
            <Typography variant="label" tone="muted">{report.payerName} · {formatVenueTime(report.reportedAt, 'monthDay')}</Typography>
            <Typography>{report.description}</Typography>
          </View>
          <ReportDecisions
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
          />
        </Card>
      )}
    />
  );
};
