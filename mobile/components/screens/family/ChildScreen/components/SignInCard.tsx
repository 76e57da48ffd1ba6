import {useNavigation} from '@react-navigation/native';
import {ADULT_AGE, getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type ChildDetail} from '@/generated/types.gen';

/** Offers a sign-in for a child who has none. */
export const SignInCard: FC<{child: ChildDetail}> = ({child}) => {
  const navigation = useNavigation();
  const childName = getFirstName(child.name);
  const label = `Give ${childName} a sign-in`;
  const openSignInScreen = (): void => navigation.navigate('ChildSignIn', {childId: child.id});
  if (child.age < ADULT_AGE) {
    return <Card className="py-5"><ListRow icon="account-key-outline" title={label} subtitle="For their own phone and e-mail" onPress={openSignInScreen} /></Card>;
  }
  return (
    <Card title={`${childName} is an adult now`}>
      <Typography tone="muted">Hand this profile over, with its sessions, teams and videos. If {childName} doesn’t want it, delete it below.</Typography>
      <Button label={label} onPress={openSignInScreen} />
    </Card>
  );
};
