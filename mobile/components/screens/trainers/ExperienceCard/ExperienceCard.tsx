import {getFirstName} from '@repside/contract/people';
import {formatCount} from '@repside/contract/text';
import {GENDER_LABELS, LEVEL_LABELS} from '@repside/contract/trainers';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {formatAgeRange} from '@/utils/displayTrainer';

export const ExperienceCard: FC<{trainer: TrainerProfile}> = ({trainer}) => {
  const {name, experienceYears, gender, minAge, maxAge, levels, credentials} = trainer;
  return (
    <Card title={`About ${getFirstName(name)}`}>
      <RowGroup>
        <ListRow icon="whistle-outline" title={experienceYears > 0 ? `Coaching for ${formatCount(experienceYears, 'year')}` : 'First year of coaching'} />
        <ListRow
          icon="account-group-outline"
          title={`Trains ${formatAgeRange(minAge, maxAge)}`}
          subtitle={levels.map((level) => LEVEL_LABELS[level]).join(', ')}
        />
        {gender && <ListRow icon="account-outline" title={GENDER_LABELS[gender]} subtitle="Gender" />}
        {credentials.map((credential) => <ListRow key={credential} icon="certificate-outline" title={credential} />)}
      </RowGroup>
      <Typography variant="caption">Experience and credentials are {getFirstName(name)}’s own word. Repside hasn’t checked them.</Typography>
    </Card>
  );
};
