import {useNavigation} from '@react-navigation/native';
import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {CONSENT_WAIT_DAYS} from '@repside/contract/privacy';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {TextLink} from '@/components/blocks/TextLink/TextLink';

const DATA_FACTS: Fact[] = [
  {
    icon: 'database-outline',
    title: 'What we keep',
    text: 'Your child’s name, birth date, ZIP code, bookings and teams, and any username, photo, review or e-mail. We use it only to run Repside, and never sell it.',
  },
  {
    icon: 'eye-outline',
    title: 'Who sees it',
    text: 'The trainers and facilities that you book, and the coaches and teammates of teams that your child joins. No adult can message a child in private.',
  },
];

const CHILD_FACTS: Fact[] = [
  {
    icon: 'map-marker-off-outline',
    title: `Under ${CONSENT_AGE}`,
    text: `We never ask for the phone’s location, and you approve and pay for every booking. Without a parent’s consent the account stays locked, and we erase it after ${CONSENT_WAIT_DAYS} days.`,
  },
  {
    icon: 'shield-account-outline',
    title: 'You stay in charge',
    text: `You get a copy of every notice. Until your child is ${CONSENT_AGE}, you can download their data, revoke consent or delete the account at any time.`,
  },
];

const TEEN_FACTS: Fact[] = [
  {
    icon: 'shield-account-outline',
    title: 'Your part',
    text: `You can book, pay and answer team events, and you get a copy of every notice until they’re ${ADULT_AGE}. The account stays theirs.`,
  },
];

export const ConsentNotice: FC<{isForTeen?: boolean}> = ({isForTeen}) => {
  const navigation = useNavigation();
  return (
    <Card title="Notice to parents" trailing={<TextLink label="Full notice" onPress={() => navigation.navigate('Privacy')} />}>
      <FactList facts={[...DATA_FACTS, ...(isForTeen ? TEEN_FACTS : CHILD_FACTS)]} />
    </Card>
  );
};
