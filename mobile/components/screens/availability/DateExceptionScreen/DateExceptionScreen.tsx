import {type FC} from 'react';
import {type ScreenProps} from '@/routes/defineScreen';
import {AvailabilityLoader} from '../AvailabilityLoader/AvailabilityLoader';
import {DateExceptionForm} from './components/DateExceptionForm';

export const DateExceptionScreen: FC<ScreenProps<'DateException'>> = ({route}) => (
  <AvailabilityLoader title="Date change">
    {({exceptions, timeZone}) => <DateExceptionForm exception={exceptions.find(({id}) => id === route.params?.exceptionId)} timeZone={timeZone} />}
  </AvailabilityLoader>
);
