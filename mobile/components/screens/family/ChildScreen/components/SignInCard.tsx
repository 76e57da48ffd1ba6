import {useNavigation} from '@react-navigation/native';
import {ADULT_AGE, getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {SubmitRow} from '@/components/blocks/SubmitRow/SubmitRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {startChildConsent} from '@/generated/sdk.gen';
import {type ChildDetail} from '@/generated/types.gen';
import {CardCheckSheet} from '../../CardCheckSheet/CardCheckSheet';

/** Offers a sign-in for a child who has none. */
export const SignInCard: FC<{child: ChildDetail}> = ({child}) => {
  const navigation = useNavigation();
  const link = useMutation({mutationFn: async () => (await startChildConsent({path: {id: child.id}, body: {isGuardian: true}})).data});
  const childName = getFirstName(child.name);
  const label = `Give ${childName} a sign-in`;
  const openSignInScreen = (): void => {
    link.reset();
    navigation.navigate('ChildSignIn', {childId: child.id});
  };
  if (child.age < ADULT_AGE) {
    return (
      <Card className="py-5">
        <SubmitRow
          icon="account-key-outline"
          title={label}
          subtitle="For their own phone and e-mail"
          onPress={child.needsCardCheck ? () => link.mutate() : openSignInScreen}
        />
        {link.data && <CardCheckSheet title="First, a card check" token={link.data.token} onPassed={openSignInScreen} onClose={link.reset} />}
      </Card>
    );
  }
  return (
    <Card title={`${childName} is an adult now`}>
      <Typography tone="muted">Hand this profile over, with its sessions, teams and videos. If {childName} doesn’t want it, delete it below.</Typography>
      <Button label={label} onPress={openSignInScreen} />
    </Card>
  );
};
