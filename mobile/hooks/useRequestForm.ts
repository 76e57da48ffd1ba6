import {type AnyFieldMeta, type AnyFormApi, revalidateLogic, useForm} from '@tanstack/react-form';
import {useMutation} from '@tanstack/react-query';
import {type z} from 'zod';
import {type FieldProps} from '@/types/FieldProps';
import {parseRequestError} from '@/utils/requestErrors';
import {showToast} from '@/utils/toasts';

interface RequestFormOptions<Values, Input, Result> {
  defaultValues: Values;
  /** The schema from contract/inputs that the server also uses. */
  schema: z.ZodType<Input>;
  sendRequest(input: Input): Promise<Result>;
  onSuccess?(result: Result, input: Input): unknown;
}

function setServerError(form: AnyFormApi, fieldName: string, message: string | undefined): void {
  form.setFieldMeta(fieldName, (meta) => ({...meta, errorMap: {...meta.errorMap, onServer: message && {message}}}));
}

// A change to any field can resolve a server error at another one.
function clearServerErrors(form: AnyFormApi): void {
  const fieldNames = Object.keys(form.state.fieldMeta).filter((name) => form.getFieldMeta(name)?.errorMap.onServer);
  for (const name of fieldNames) setServerError(form, name, undefined);
}

/** A form that validates with `schema`, sends one request, and shows the server's errors at their fields or in a toast. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- TanStack Form's return type has twelve inferred parameters.
export function useRequestForm<Values, Input, Result>({defaultValues, schema, sendRequest, onSuccess}: RequestFormOptions<Values, Input, Result>) {
  const mutation = useMutation({mutationFn: sendRequest, onSuccess, meta: {skipErrorToast: true}});
  return useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {onDynamic: schema as z.ZodType<Input, Values>},
    listeners: {onChange: ({formApi}) => clearServerErrors(formApi)},
    async onSubmit({value, formApi}) {
      try {
        await mutation.mutateAsync(schema.parse(value));
      } catch (error) {
        const {message, fieldErrors = {}} = parseRequestError(error);
        const visibleErrors = Object.entries(fieldErrors).filter(([name]) => formApi.getFieldMeta(name));
        for (const [name, text] of visibleErrors) setServerError(formApi, name, text);
        if (visibleErrors.length === 0) showToast({kind: 'error', title: message});
      }
    },
  });
}

interface BindableField<Value> {
  state: {value: Value; meta: AnyFieldMeta};
  handleChange(value: NoInfer<Value>): void;
}

/** Connects a control to a form field: `<TextField label="Name" {...bindField(field)} />`. */
export const bindField = <Value>(field: BindableField<Value>): Omit<FieldProps<Value>, 'label'> =>
  ({value: field.state.value, onChange: field.handleChange, error: field.state.meta.errors[0]?.message});
