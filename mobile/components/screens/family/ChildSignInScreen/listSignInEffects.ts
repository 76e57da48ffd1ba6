import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {type Fact} from '@/components/blocks/FactList/FactList';

/** What changes for the guardian when the child gets a sign-in. */
export function listSignInEffects(childName: string, age: number): Fact[] {
  const historyFact: Fact = {icon: 'history', title: 'Nothing is lost', text: `${childName} keeps every session, team and video.`};
  if (age < CONSENT_AGE) {
    return [
      historyFact,
      {icon: 'shield-account-outline', title: 'You stay in charge', text: 'You approve and pay for every booking. Your consent and your choice about videos stay as they are.'},
    ];
  }
  const guardianFact: Fact = age < ADULT_AGE
    ? {icon: 'bell-outline', title: 'You stay linked', text: `You can still book, and you get every notice until ${childName} is ${ADULT_AGE}.`}
    : {icon: 'link-variant-off', title: 'Guardians are unlinked', text: 'You then see only the sessions that you paid for.'};
  return [
    historyFact,
    {icon: 'account-key-outline', title: 'The account becomes theirs', text: `${childName} can book, pay and post. You can no longer edit, download or delete the account, and this can’t be undone.`},
    guardianFact,
  ];
}
