import {formatMinuteOfDay} from '@repside/contract/formatTime';
import {type FC, useState} from 'react';
import {getInputClasses} from '@/components/blocks/FieldFrame/FieldFrame';
import {OptionGrid} from '@/components/blocks/OptionGrid/OptionGrid';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FieldProps, type Option} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';

export const MinuteSelect: FC<FieldProps<number> & {options: Option<number>[]}> = ({label, options, value, error, onChange}) => {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? formatMinuteOfDay(value);
  const selectMinute = (minute: number): void => {
    setIsOpen(false);
    onChange(minute);
  };
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        className={mergeClasses(getInputClasses(error), 'min-h-44 w-auto flex-1 justify-center px-5 py-5')}
      >
        <Typography variant="strong" className="text-center">{text}</Typography>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionGrid label={label} options={options} value={value} onChange={selectMinute} columnCount={4} />
        </Sheet>
      )}
    </>
  );
};
