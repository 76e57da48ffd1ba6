import {reviewReplySchema} from '@repside/contract/inputs/reviews';
import {type FC} from 'react';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {replyToReview} from '@/generated/sdk.gen';
import {type Review} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';

const HINT = 'You can reply once, and everyone can read it. It can’t be edited.';

export const ReplySheet: FC<{review: Review; onClose(): void}> = ({review, onClose}) => {
  const form = useRequestForm({
    defaultValues: {text: ''},
    schema: reviewReplySchema,
    sendRequest: (body) => replyToReview({path: {id: review.id}, body}),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="Reply to this review" submitLabel="Post reply" onClose={onClose}>
      {review.text ? <Typography tone="muted" numberOfLines={3}>“{review.text}”</Typography> : null}
      <form.Field name="text">{(field) => <TextField multiline label="Your reply" hint={HINT} {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
};
