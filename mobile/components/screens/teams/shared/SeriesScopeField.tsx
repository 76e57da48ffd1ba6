const OPTIONS = [{value: 'one', label: 'Only this one'}, {value: 'following', label: 'This and all following'}] as const;

export const SeriesScopeField: FC<Omit<FieldProps<SeriesScope>, 'label'>> = (props) => <ChipField label="This event repeats weekly" options={OPTIONS} {...props} />;
