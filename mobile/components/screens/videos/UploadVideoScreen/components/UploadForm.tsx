import {videoDetailsSchema} from '@repside/contract/inputs/videos';
import {getFirstName} from '@repside/contract/people';
import {FEED_RADIUS_MI, VIDEO_KIND_LABELS, VIDEO_KINDS, type VideoKind} from '@repside/contract/videos';
import {useStore} from '@tanstack/react-form';
import {type FC, useState} from 'react';
import {z} from 'zod';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {type ManagedVideo, type PostingAuthor} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {useRuntime} from '@/hooks/useRuntime';
import {type PickedFile} from '@/types/PickedFile';
import {SPORT_OPTIONS} from '@/utils/sportIcons';
import {CaptionField} from '../../CaptionField/CaptionField';
import {isRestricted, RestrictionCallout} from '../../RestrictionCallout/RestrictionCallout';
import {postClip} from '../postClip';
import {ClipField} from './ClipField';

interface UploadFormProps {
  authors: PostingAuthor[];
  defaultAuthor: PostingAuthor;
  /** Its details replace the defaults. */
  failedVideo: ManagedVideo | undefined;
  onQueued(videoId: string): void;
}

const formSchema = videoDetailsSchema.extend({clip: z.custom<PickedFile>(Boolean, 'Choose or record a clip')});

const KIND_OPTIONS = VIDEO_KINDS.map((kind) => ({value: kind, label: VIDEO_KIND_LABELS[kind]}));

const ATHLETE_AUDIENCE = 'Everyone on Repside can watch it. Under 18, they see only a first name, an initial and a state, so keep schools and addresses out of it.';
const PRO_AUDIENCE = `It plays in the feed within ${FEED_RADIUS_MI} miles of you. Get a parent’s permission before you show a child.`;

export const UploadForm: FC<UploadFormProps> = ({authors, defaultAuthor, failedVideo, onQueued}) => {
  const {uploads} = useRuntime();
  const member = useMember();
  const [compressedFraction, setCompressedFraction] = useState<number>();
  const defaultKind: VideoKind = defaultAuthor.role === 'athlete' ? 'highlight' : 'training';
  const form = useRequestForm({
    defaultValues: {
      clip: null as PickedFile | null,
      authorId: failedVideo?.authorId ?? defaultAuthor.id,
      kind: failedVideo?.kind ?? defaultKind,
      sport: failedVideo?.sport ?? defaultAuthor.defaultSport,
      caption: failedVideo?.caption ?? '',
    },
    schema: formSchema,
    sendRequest: (input) => postClip(uploads, input, setCompressedFraction).finally(() => setCompressedFraction(undefined)),
    onSuccess: onQueued,
  });
  const authorId = useStore(form.store, (state) => state.values.authorId);
  const author = authors.find(({id}) => id === authorId) ?? defaultAuthor;
  const authorOptions = authors.map(({id, name}) => ({value: id, label: id === member.id ? 'Me' : getFirstName(name)}));
  const submitLabel = compressedFraction === undefined ? 'Post clip' : `Compressing · ${Math.round(compressedFraction * 100)}%`;
  return (
    <FormPage form={form} title="Post a clip" leading="close" submitLabel={submitLabel}>
      <form.Field name="clip">{(field) => <ClipField {...bindField(field)} />}</form.Field>
      {defaultAuthor.id !== member.id || authors.length > 1
        ? <form.Field name="authorId">{(field) => <ChipField label="Post as" options={authorOptions} {...bindField(field)} />}</form.Field>
        : null}
      {isRestricted(author) && <RestrictionCallout author={author} />}
      <form.Field name="kind">{(field) => <ChipField label="Kind" options={KIND_OPTIONS} {...bindField(field)} />}</form.Field>
      <form.Field name="sport">{(field) => <SelectField label="Sport" layout="chips" options={SPORT_OPTIONS} {...bindField(field)} />}</form.Field>
      <form.Field name="caption">{(field) => <CaptionField {...bindField(field)} />}</form.Field>
      {!isRestricted(author) && <Callout text={author.role === 'athlete' ? ATHLETE_AUDIENCE : PRO_AUDIENCE} />}
    </FormPage>
  );
};
