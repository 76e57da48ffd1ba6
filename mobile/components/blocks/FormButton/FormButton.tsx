import {type AnyFormApi, useStore} from '@tanstack/react-form';
import {type FC} from 'react';
import {type ButtonProps} from '../Button/Button';
import {SubmitButton} from '../SubmitButton/SubmitButton';

/** Submits a form from `useRequestForm`. */
export const FormButton: FC<Omit<ButtonProps, 'onPress'> & {form: AnyFormApi}> = ({form, ...button}) => {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <SubmitButton {...button} isPending={isSubmitting} onPress={form.handleSubmit} />;
};
