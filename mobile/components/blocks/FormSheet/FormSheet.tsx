import {type AnyFormApi} from '@tanstack/react-form';
import {type FC, type PropsWithChildren, useState} from 'react';
import {DiscardSheet} from '../DiscardSheet/DiscardSheet';
import {FormButton} from '../FormButton/FormButton';
import {Sheet} from '../Sheet/Sheet';

interface FormSheetProps {
  form: AnyFormApi;
  title: string;
  submitLabel: string;
  onClose(): void;
}

/** A sheet that is one form from `useRequestForm`. It asks before discarding changes. */
export const FormSheet: FC<PropsWithChildren<FormSheetProps>> = ({form, title, submitLabel, onClose, children}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirming(false)} />;
  return (
    <Sheet title={title} onClose={() => (form.state.isDefaultValue ? onClose() : setIsConfirming(true))}>
      {children}
      <FormButton form={form} label={submitLabel} />
    </Sheet>
  );
};
