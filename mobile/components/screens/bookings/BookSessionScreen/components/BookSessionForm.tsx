import {MAX_SLOT_DAY_COUNT, omitOverlappingStarts} from '@repside/contract/availability';
import {type BookingRequest, bookingRequestSchema} from '@repside/contract/inputs/bookings';
import {calculatePriceCents, formatMoney, formatPrice, SESSION_MINUTES} from '@repside/contract/money';
import {getFirstName} from '@repside/contract/people';
import {revalidateLogic, useForm, useStore} from '@tanstack/react-form';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {type z} from 'zod';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {DiscardGuard} from '@/components/blocks/DiscardGuard/DiscardGuard';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {ClashWarning} from '@/components/screens/teams/ClashWarning/ClashWarning';
import {listSlotsOptions} from '@/generated/@tanstack/react-query.gen';
import {type BookingAthlete, type BookingForm} from '@/generated/types.gen';
import {usePaymentChoice} from '@/hooks/usePaymentChoice';
import {bindField} from '@/hooks/useRequestForm';
import {PaymentRow} from '../../PaymentRow/PaymentRow';
import {getInitialDayCount} from '../../SlotPicker/getInitialDayCount';
import {isStartOffered, SlotPicker} from '../../SlotPicker/SlotPicker';
import {type BookingPreset, buildDefaultRequest} from '../buildDefaultRequest';
import {useBookingRequest} from '../useBookingRequest';
import {AddressField} from './AddressField';
import {ChildPicker} from './ChildPicker';
import {NoteRow} from './NoteRow';
import {PlaceRow} from './PlaceRow';
import {RequestFooter} from './RequestFooter';
import {SportRow} from './SportRow';
import {TotalCard} from './TotalCard';

interface BookSessionFormProps {
  options: BookingForm;
  firstAthlete: BookingAthlete;
  preset: BookingPreset;
  onRequested(): void;
}

export const BookSessionForm: FC<BookSessionFormProps> = ({options, firstAthlete, preset, onRequested}) => {
  const {trainer, athletes, locations} = options;
  const request = useBookingRequest(onRequested);
  const [defaultValues] = useState(() => buildDefaultRequest(options, preset));
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {onDynamic: bookingRequestSchema as z.ZodType<BookingRequest, BookingRequest>},
    listeners: {onChange: request.clearFailure},
    onSubmitMeta: {} as Partial<BookingRequest>,
    onSubmit: ({value, meta}) => request.sendRequest({...value, ...meta, address: value.locationId ? '' : value.address}),
  });
  const values = useStore(form.store, (state) => state.values);
  const hasFieldErrors = useStore(form.store, (state) => !state.isFieldsValid);
  const athlete = athletes.find(({id}) => id === values.athleteId) ?? firstAthlete;
  const payment = usePaymentChoice(athlete, request.clearFailure);

  const [dayCount, setDayCount] = useState(getInitialDayCount(preset.date, trainer.timeZone));
  const facilityId = locations.find(({id}) => id === values.locationId)?.facilityId;
  const slotsQuery = useQuery({
    ...listSlotsOptions({path: {id: trainer.id}, query: {minutes: values.minutes, dayCount, ...(facilityId && {facilityId, sport: values.sport})}}),
    placeholderData: keepPreviousData,
    // A refetch would show the request's own slot as taken.
    enabled: !request.mayHoldSlot,
  });

  const trainerName = getFirstName(trainer.name);
  const otherSessions = options.otherSessions.filter(({athleteId}) => athleteId === athlete.id);
  const days = omitOverlappingStarts(slotsQuery.data ?? [], values.minutes, otherSessions);
  const startAt = isStartOffered(days, values.startAt) ? values.startAt : undefined;
  const priceCents = calculatePriceCents(trainer.hourlyRateCents, values.minutes);
  const lengthOptions = SESSION_MINUTES.map((value) => ({value, label: `${value} min · ${formatPrice(calculatePriceCents(trainer.hourlyRateCents, value))}`}));
  const footer = (
    <RequestFooter
      request={request}
      payment={payment}
      priceCents={priceCents}
      startAt={startAt}
      timeZone={trainer.timeZone}
      hasFieldErrors={hasFieldErrors || request.addressError !== undefined}
      onSubmit={(cardId) => form.handleSubmit({cardId, priceCents})}
    >
      {startAt !== undefined && <ClashWarning athleteId={athlete.id} startAt={startAt} minutes={values.minutes} />}
    </RequestFooter>
  );
  return (
    <Page leading="close" title={`Book ${trainerName}`} footer={footer}>
      <ScrollArea className="pt-5">
        <form.Field name="athleteId">{(field) => <ChildPicker athletes={athletes} {...bindField(field)} />}</form.Field>
        <form.Field name="minutes">{(field) => <SegmentedTabs options={lengthOptions} {...bindField(field)} />}</form.Field>
        <form.Field name="startAt">
          {(field) => (
            <QueryView query={slotsQuery} skeletonRowCount={2}>
              {() => (
                <SlotPicker
                  days={days}
                  otherSessions={otherSessions}
                  timeZone={trainer.timeZone}
                  initialDate={preset.date}
                  onLoadMore={() => setDayCount(MAX_SLOT_DAY_COUNT)}
                  {...bindField(field)}
                />
              )}
            </QueryView>
          )}
        </form.Field>
        <Card>
          <RowGroup>
            {trainer.sports.length > 1 && <form.Field name="sport">{(field) => <SportRow sports={trainer.sports} {...bindField(field)} />}</form.Field>}
            <form.Field name="locationId">{(field) => <PlaceRow locations={locations} canUseAddress={athlete.canUseAddress} {...bindField(field)} />}</form.Field>
            {values.locationId === null && athlete.canUseAddress && (
              <form.Field name="address">
                {(field) => <AddressField trainer={trainer} serverError={request.addressError} {...bindField(field)} />}
              </form.Field>
            )}
            <form.Field name="note">{(field) => <NoteRow trainerName={trainerName} {...bindField(field)} />}</form.Field>
            <PaymentRow payment={payment} />
          </RowGroup>
        </Card>
        <TotalCard priceCents={priceCents} trainerName={trainerName} isGuardianPaying={payment.cardId === null} />
      </ScrollArea>
      {request.bankStep && (
        <ConfirmSheet
          title="Confirm with your bank"
          text={`Your bank wants to check that it’s you before it holds ${formatMoney(priceCents)}. We’ll keep this time for you for a few minutes.`}
          confirmLabel="Continue to my bank"
          cancelLabel="Pay another way"
          {...request.bankStep}
        />
      )}
      <DiscardGuard hasUnsavedChanges={!request.isInProgress && (values.note !== '' || values.address !== defaultValues.address)} />
    </Page>
  );
};
