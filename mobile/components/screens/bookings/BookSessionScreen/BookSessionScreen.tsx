import {bookingRequestSchema} from '@repside/contract/inputs/bookings';
import {calculatePriceCents, formatMoney, SESSION_MINUTES} from '@repside/contract/money';
import {getFirstName} from '@repside/contract/people';
import {useStore} from '@tanstack/react-form';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {TextField} from '@/components/blocks/TextField/TextField';
import {getTrainerOptions, listCardsOptions, listSlotsOptions} from '@/generated/@tanstack/react-query.gen';
import {requestBooking} from '@/generated/sdk.gen';
import {useMember} from '@/hooks/useAccount';
import {useAddCard} from '@/hooks/useAddCard';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {formatVenueTime} from '@/utils/displayTime';

const LENGTH_OPTIONS = SESSION_MINUTES.map((minutes) => ({value: minutes, label: `${minutes} min`}));

export const BookSessionScreen: FC<ScreenProps<'BookSession'>> = ({navigation, route}) => {
  const {trainerId} = route.params;
  const member = useMember();
  const {data: trainer} = useQuery(getTrainerOptions({path: {id: trainerId}}));
  const form = useRequestForm({
    defaultValues: {trainerId, athleteId: member.id, address: '', priceCents: 0, minutes: 60, startAt: '', locationId: '', cardId: '', note: ''},
    schema: bookingRequestSchema,
    sendRequest: (body) => requestBooking({body: {...body, priceCents: calculatePriceCents(trainer?.hourlyRateCents ?? 0, body.minutes)}}),
    onSuccess: () => navigation.popTo('Tabs', {screen: 'Bookings'}),
  });
  const minutes = useStore(form.store, (state) => state.values.minutes);
  const {data: days = []} = useQuery(listSlotsOptions({path: {id: trainerId}, query: {minutes}}));
  const {data: cards = []} = useQuery(listCardsOptions());
  const addCard = useAddCard();

  const timeOptions = days.flatMap((day) => day.starts).map((start) => ({value: start, label: formatVenueTime(start, 'dayTime', trainer?.timeZone)}));
  const placeOptions = trainer?.locations.map(({id, name}) => ({value: id, label: name})) ?? [];
  const cardOptions = cards.map(({id, last4}) => ({value: id, label: `Card ending ${last4}`}));
  const price = formatMoney(calculatePriceCents(trainer?.hourlyRateCents ?? 0, minutes));
  return (
    <FormPage form={form} leading="close" title={`Book ${getFirstName(trainer?.name ?? '')}`} submitLabel={`Request session · hold ${price}`}>
      <form.Field name="minutes">{(field) => <SegmentedTabs options={LENGTH_OPTIONS} {...bindField(field)} />}</form.Field>
      <form.Field name="startAt">{(field) => <SelectField label="Time" options={timeOptions} {...bindField(field)} />}</form.Field>
      <form.Field name="locationId">{(field) => <SelectField label="Place" options={placeOptions} {...bindField(field)} value={field.state.value ?? ''} />}</form.Field>
      <form.Field name="note">{(field) => <TextField multiline label="Note" {...bindField(field)} />}</form.Field>
      <form.Field name="cardId">{(field) => <SelectField label="Card" options={cardOptions} {...bindField(field)} value={field.state.value ?? ''} />}</form.Field>
      <Button variant="secondary" label="Add a card" isPending={addCard.isPending} onPress={addCard.mutate} />
    </FormPage>
  );
};
