import {CARD_CHECK_CENTS, formatMoney, PLATFORM_FEE_PERCENT} from '@repside/contract/money';
import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {CONSENT_WAIT_DAYS, ERASURE_DELAY_DAYS, GUARDIAN_LINK_TTL_DAYS} from '@repside/contract/privacy';
import {type IconName} from '@/components/blocks/Icon/Icon';

export const FAQ_TOPICS: {icon: IconName; title: string; entries: {question: string; answer: string}[]}[] = [
  {
    icon: 'calendar-check-outline',
    title: 'Booking and paying',
    entries: [
      {
        question: 'When am I charged?',
        answer: 'Only when the trainer confirms. A request puts a hold on your card. If the trainer declines, or doesn’t answer within 24 hours or by 2 hours before the start, the hold is released.',
      },
      {
        question: 'What if I have to cancel?',
        answer: 'More than 24 hours before the start you get everything back; after that, half. If the trainer cancels, you always get everything back. The app shows the exact refund before you decide.',
      },
      {
        question: 'Can I move a session?',
        answer: 'Yes. Open the booking and propose another time. When the other side accepts, it moves with no second charge.',
      },
      {
        question: 'What if the trainer doesn’t show up?',
        answer: 'Open the booking within 48 hours and report a problem. The trainer isn’t paid until they refund you or we decide.',
      },
      {
        question: 'Can the trainer come to us?',
        answer: 'Yes, within their travel distance. When you book, enter your address with its ZIP code. A minor without a linked guardian trains only at the trainer’s listed places.',
      },
      {
        question: 'Is there a booking fee?',
        answer: `No. You pay the price that you see. Repside’s ${PLATFORM_FEE_PERCENT}% comes out of the trainer’s side.`,
      },
    ],
  },
  {
    icon: 'human-male-female-child',
    title: 'Families',
    entries: [
      {
        question: 'Does my child need an account?',
        answer: 'No. Add them in Family, and you book, pay and join teams for them. A child with an e-mail address can sign up instead, and send you a link.',
      },
      {
        question: 'Can my child get a sign-in later?',
        answer: `Yes. Open them in Family, choose to give them a sign-in, and enter the code that we send to their e-mail. They keep their sessions, teams and videos. Under ${CONSENT_AGE}, you still approve and pay for every booking.`,
      },
      {
        question: `Why a ${formatMoney(CARD_CHECK_CENTS)} card check?`,
        answer: `Children under ${CONSENT_AGE} need a parent’s verified consent, and a card charge shows that an adult gave it. We refund it straight away.`,
      },
      {
        question: 'The consent e-mail didn’t arrive',
        answer: `Look in spam. Your child can correct the address or send it again from their app. A link lasts ${GUARDIAN_LINK_TTL_DAYS} days, and an account without consent is erased after ${CONSENT_WAIT_DAYS}.`,
      },
      {
        question: 'How do I link to my teenager?',
        answer: 'They start it, in Family, so that no stranger can ask. You confirm their birth date and pass the card check. If they already have a guardian, that person approves.',
      },
      {
        question: 'Can two parents share a child?',
        answer: 'Yes. Open the child in Family and invite another guardian. You both get every notice, and neither sees the other’s cards.',
      },
      {
        question: `What changes at ${CONSENT_AGE} and ${ADULT_AGE}?`,
        answer: `At ${CONSENT_AGE}, athletes no longer need consent and can book, pay and post by themselves; guardians still get every notice. At ${ADULT_AGE}, an athlete with their own sign-in is unlinked from their guardians. If they have none, we ask you to hand the profile over.`,
      },
    ],
  },
  {
    icon: 'shield-check-outline',
    title: 'Safety',
    entries: [
      {
        question: 'What does “Verified” mean?',
        answer: 'We read the trainer’s government ID and background-check certificate: the name, birth date, result and expiry. We don’t contact the issuers. A trainer is hidden when a document expires.',
      },
      {
        question: 'Can an adult message my child?',
        answer: 'No. Repside has no private chat. Team news goes to the whole team, and guardians get a copy of every notice. You’re welcome to watch any session.',
      },
      {
        question: 'What does a child’s video reveal?',
        answer: `Under ${ADULT_AGE}, we show only a first name, an initial and a state. We refuse a caption with their last name, city or ZIP code, or with a phone number, e-mail, handle or link.`,
      },
      {
        question: 'How do I report a video?',
        answer: 'Tap Report on the clip. Reports from 3 people hide it until we have looked. You can also block its author.',
      },
    ],
  },
  {
    icon: 'whistle-outline',
    title: 'Trainers and teams',
    entries: [
      {
        question: 'When do trainers get paid?',
        answer: `We transfer the price, less ${PLATFORM_FEE_PERCENT}%, 48 hours after the session ends. Earnings wait until you have finished setting up Payouts.`,
      },
      {
        question: 'How do we join a team?',
        answer: 'Enter the coach’s 8-character code in Teams. You see teammates, places and news once the coach accepts you. A minor who is alone on a team with one coach also needs a linked guardian.',
      },
    ],
  },
  {
    icon: 'account-outline',
    title: 'Your account',
    entries: [
      {
        question: 'Repside isn’t in my state',
        answer: 'Sign up anyway to join the waitlist. We e-mail you once, when your state opens, and your account then works.',
      },
      {
        question: 'I entered the wrong birth date',
        answer: `Adults correct it in Settings, and a guardian corrects it for a child whom they manage. No correction can cross age ${CONSENT_AGE} or ${ADULT_AGE}. An account that is waiting for consent by mistake is erased after ${CONSENT_WAIT_DAYS} days, and you can then sign up again.`,
      },
      {
        question: 'How do I get or delete my data?',
        answer: `Both are in Settings. Deleting shows what will happen first, and we erase your personal data ${ERASURE_DELAY_DAYS} days later.`,
      },
    ],
  },
];
