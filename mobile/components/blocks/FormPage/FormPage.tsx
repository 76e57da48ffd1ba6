import {type AnyFormApi, useStore} from '@tanstack/react-form';
import {type FC, type PropsWithChildren} from 'react';
import {DiscardGuard} from '../DiscardGuard/DiscardGuard';
import {FormButton} from '../FormButton/FormButton';
import {Page, type PageProps} from '../Page/Page';
import {ScrollArea} from '../ScrollArea/ScrollArea';
import {Typography} from '../Typography/Typography';

interface FormPageProps extends Omit<PageProps, 'footer'> {
  form: AnyFormApi;
  submitLabel: string;
}

/** A screen that is one form from `useRequestForm`. */
export const FormPage: FC<PropsWithChildren<FormPageProps>> = ({form, submitLabel, children, ...page}) => {
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitting);
  const hasFieldErrors = useStore(form.store, (state) => !state.isFieldsValid);
  const footer = (
    <>
      {hasFieldErrors && <Typography variant="label" tone="link" className="text-center">Check the marked fields</Typography>}
      <FormButton form={form} label={submitLabel} />
    </>
  );
  return (
    <Page {...page} footer={footer}>
      <ScrollArea className="gap-15">{children}</ScrollArea>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Page>
  );
};
