import {type FC} from 'react';
import {type FieldProps} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';
import {FieldFrame, getInputClasses} from '../FieldFrame/FieldFrame';
import {Icon, type IconName} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

interface PickerButtonProps extends Omit<FieldProps<string | undefined>, 'onChange'> {
  icon: IconName;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export const PickerButton: FC<PickerButtonProps> = ({value, icon, onPress, ...frame}) => (
  <FieldFrame {...frame}>
    <Touchable
      aria-label={`${frame.label}: ${value ?? 'Choose'}`}
      onPress={onPress}
      className={mergeClasses(getInputClasses(frame.error), 'flex-row items-center gap-5')}
    >
      <Typography tone={value ? 'ink' : 'muted'} className="flex-1 text-[16px]">{value ?? 'Choose'}</Typography>
      <Icon name={icon} size={20} tone="muted" />
    </Touchable>
  </FieldFrame>
);
