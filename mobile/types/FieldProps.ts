/** The props that every form control shares. `bindField` supplies all but `label`. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
  className?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
}
