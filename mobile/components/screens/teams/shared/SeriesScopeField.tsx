import {type SeriesScope} from '@repside/contract/inputs/teamEvents';
import {type FC} from 'react';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {type FieldProps} from '@/types/FieldProps';

const OPTIONS = [{value: 'one', label: 'Only this one'}, {value: 'following', label: 'This and all following'}] as const;

export const SeriesScopeField: FC<Omit<FieldProps<SeriesScope>, 'label'>> = (props) => <ChipField label="This event repeats weekly" options={OPTIONS} {...props} />;
