import {type ReactElement, useState} from 'react';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

export interface Choice<Value> {
  value: Value;
  icon: IconName;
  title: string;
  subtitle?: string;
}

interface ChoiceRowProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Shown while `value` is none of `choices`. */
  placeholder: Omit<Choice<Value>, 'value'>;
  /** A button under the choices that adds another on the server. */
  addAction?: {label: string; onPress(): void};
}

/** A row that shows the current choice and opens the others in a sheet. */
export const ChoiceRow = <Value,>({label, choices, value, onChange, placeholder, addAction}: ChoiceRowProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const current = choices.find((choice) => choice.value === value) ?? placeholder;
  const selectChoice = (choice: Choice<Value>): void => {
    setIsOpen(false);
    onChange(choice.value);
  };
  const addChoice = (): void => {
    setIsOpen(false);
    addAction?.onPress();
  };
  return (
    <>
      <Touchable aria-label={`${label}: ${current.title}`} onPress={() => setIsOpen(true)}>
        <ListRow {...current} trailing={<Icon name="chevron-right" tone="muted" />} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {choices.map((choice) => (
              <ListRow key={String(choice.value)} {...choice} isSelected={choice.value === value} onPress={() => selectChoice(choice)} />
            ))}
          </RowGroup>
          {addAction && <SubmitButton variant="secondary" icon="plus" label={addAction.label} isPending={false} onPress={addChoice} />}
        </Sheet>
      )}
    </>
  );
};
