import {EVENT_KIND_LABELS, EVENT_KINDS, EVENT_SIDE_LABELS, EVENT_SIDES} from '@repside/contract/teamEvents';
import {useStore} from '@tanstack/react-form';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {TextField} from '@/components/blocks/TextField/TextField';
import {SeriesScopeField} from '@/components/screens/teams/shared/SeriesScopeField';
import {TeamPageTitle} from '@/components/screens/teams/shared/TeamPageTitle';
import {bindField} from '@/hooks/useRequestForm';
import {type EventFormOptions, useEventForm} from '../useEventForm';
import {RecentVenues} from './RecentVenues';
import {TimeFields} from './TimeFields';

const KIND_OPTIONS = EVENT_KINDS.map((value) => ({value, label: EVENT_KIND_LABELS[value]}));
const SIDE_OPTIONS = [...EVENT_SIDES.map((value) => ({value, label: EVENT_SIDE_LABELS[value]})), {value: null, label: 'Neutral'}];

export const EventForm: FC<EventFormOptions & {title: string}> = ({title, ...options}) => {
  const {editedEvent, defaultValues} = options;
  const form = useEventForm(options);
  const kind = useStore(form.store, (state) => state.values.kind);
  const isNewStandaloneEvent = !editedEvent && !defaultValues.tournamentId;
  const canChangeKind = editedEvent ? editedEvent.kind !== 'tournament' && !editedEvent.tournamentId : isNewStandaloneEvent;
  const kindOptions = KIND_OPTIONS.filter(({value}) => !editedEvent || value !== 'tournament');
  const titleLabel = kind === 'tournament' ? 'Tournament name' : 'Title (optional)';

  return (
    <FormPage
      leading="close"
      title={<TeamPageTitle title={title} teamId={options.teamId} />}
      form={form}
      submitLabel={editedEvent ? 'Save and tell the team' : 'Add and tell the team'}
    >
      {canChangeKind && <form.Field name="kind">{(field) => <SegmentedTabs options={kindOptions} {...bindField(field)} />}</form.Field>}
      {editedEvent?.seriesId && <form.Field name="scope">{(field) => <SeriesScopeField {...bindField(field)} />}</form.Field>}
      {kind === 'game' && <form.Field name="opponent">{(field) => <TextField label="Opponent" autoCapitalize="words" {...bindField(field)} />}</form.Field>}
      <form.Field name="title">{(field) => <TextField label={titleLabel} {...bindField(field)} />}</form.Field>
      <TimeFields form={form} canRepeat={isNewStandaloneEvent} />
      <Card title="Where" className="gap-15">
        <RecentVenues teamId={options.teamId} form={form} />
        <form.Field name="locationName">{(field) => <TextField label="Place" autoCapitalize="words" {...bindField(field)} />}</form.Field>
        <form.Field name="locationAddress">{(field) => <TextField label="Address" hint="Used for directions" {...bindField(field)} />}</form.Field>
        {kind !== 'practice' && (
          <form.Field name="side">{(field) => <ChipField label="Home or away" options={SIDE_OPTIONS} {...bindField(field)} />}</form.Field>
        )}
      </Card>
      <Card title="Details" className="gap-15">
        <form.Field name="uniform">{(field) => <TextField label="Uniform" {...bindField(field)} />}</form.Field>
        <form.Field name="notes">{(field) => <TextField multiline label="Notes" {...bindField(field)} />}</form.Field>
      </Card>
    </FormPage>
  );
};
