import {MAX_REASON_LENGTH, reasonInputSchema} from '@repside/contract/inputs/desk';
import {type FC} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';

interface ReasonSheetProps {
  title: string;
  /** States the cost of the action. */
  text: string;
  suggestions: string[];
  submitLabel: string;
  sendRequest(body: {reason: string}): Promise<unknown>;
  onSuccess(): void;
  onClose(): void;
}

export const ReasonSheet: FC<ReasonSheetProps> = ({title, text, suggestions, submitLabel, sendRequest, onSuccess, onClose}) => {
  const form = useRequestForm({defaultValues: {reason: ''}, schema: reasonInputSchema, sendRequest, onSuccess});
  return (
    <FormSheet form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <Typography>{text}</Typography>
      <form.Field name="reason">
        {(field) => (
          <>
            <View className="flex-row flex-wrap gap-x-6">
              {suggestions.map((reason) => (
                <Chip key={reason} label={reason} isSelected={field.state.value === reason} onPress={() => field.handleChange(reason)} />
              ))}
            </View>
            <TextField label="Reason" hint="The trainer sees this." maxLength={MAX_REASON_LENGTH} {...bindField(field)} />
          </>
        )}
      </form.Field>
    </FormSheet>
  );
};
