import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {
  ACTIVITY_RETENTION_DAYS, CONSENT_WAIT_DAYS, ERASURE_DELAY_DAYS, GUARDIAN_LINK_TTL_DAYS, REVOKED_RETENTION_DAYS, SUSPENSION_RETENTION_YEARS,
} from '@repside/contract/privacy';
import {type Fact} from '@/components/blocks/FactList/FactList';

export const PRIVACY_SECTIONS: {title: string; facts: Fact[]}[] = [
  {
    title: 'What we collect, and why',
    facts: [
      {icon: 'account-outline', title: 'Your account', text: 'Your e-mail, to sign you in and send notices. Your name, username, role and photo, so that people know you. Your birth date, to apply the age rules.'},
      {icon: 'map-marker-outline', title: 'Location', text: 'Your ZIP code, to find what’s nearby. If you search from your phone’s location, we round it to about a mile, use it for that search and keep no copy on our server. We remove location data from photos and videos.'},
      {icon: 'calendar-check-outline', title: 'Bookings and payments', text: 'Times, places (an address, if you give one), notes and amounts. Card and bank numbers go straight to our payment provider; we see only a card’s brand, last four digits and expiry.'},
      {icon: 'account-group-outline', title: 'Teams and facilities', text: 'Rosters, answers, attendance and which announcements you have seen. A coach may give us a player’s name and a guardian’s contact details, to invite them.'},
      {icon: 'video-outline', title: 'What you share', text: 'Videos, reviews, likes, favourites, reports and blocks.'},
      {icon: 'card-account-details-outline', title: 'Trainers’ documents', text: 'An ID and a background-check certificate, to verify the trainer. We read them on our own server and store them encrypted.'},
      {icon: 'speedometer', title: 'Abuse limits', text: 'A scrambled form of your IP address and e-mail, to count sign-in tries and other requests.'},
    ],
  },
  {
    title: 'Who sees it',
    facts: [
      {icon: 'earth', title: 'Every member', text: `Trainers’ profiles, facilities, reviews and published videos. On a video, anyone under ${ADULT_AGE} shows as a first name, an initial and a state. A review never shows a minor’s name.`},
      {icon: 'whistle-outline', title: 'The people you train with', text: 'A trainer sees your bookings with them, and a facility those held there. Teammates see your name, photo, number, position and answers. Only a team’s coaches see birth dates, attendance and guardians’ contact details.'},
      {icon: 'human-male-female-child', title: 'Guardians', text: 'A child’s profile, sessions, teams, videos and notices. Nobody sees another person’s cards.'},
      {icon: 'calendar-sync-outline', title: 'Your calendar', text: 'If you sync your agenda, anyone with its secret address can read it until you turn it off.'},
      {icon: 'shield-account-outline', title: 'Repside’s staff and providers', text: 'Our admins see documents and reports, and each look at a document is logged. Our payment and e-mail providers get what they need to charge, pay and deliver.'},
    ],
  },
  {
    title: `Children under ${CONSENT_AGE}`,
    facts: [
      {icon: 'lock-outline', title: 'Nothing without consent', text: 'Until a parent consents and passes a card check, the child can do nothing and appears nowhere. We keep only their sign-up details and the parent’s e-mail.'},
      {icon: 'map-marker-off-outline', title: 'ZIP code only', text: 'We never ask for the phone’s location. Posting videos needs a separate yes, and is off until then.'},
      {icon: 'tune-variant', title: 'A parent’s rights', text: 'In Family, you can see and download your child’s data, revoke consent, or delete the account.'},
    ],
  },
  {
    title: 'How long we keep it',
    facts: [
      {icon: 'account-clock-outline', title: `${ERASURE_DELAY_DAYS} days after you delete`, text: 'Your account is hidden at once. We then erase your personal data and files. Payment records stay, without names.'},
      {icon: 'timer-sand', title: `${CONSENT_WAIT_DAYS} days without consent`, text: `We then erase the child’s account and the parent’s e-mail. The same goes for an unfinished sign-up. After revoked consent, the account is deleted in ${REVOKED_RETENTION_DAYS} days.`},
      {icon: 'account-cancel-outline', title: `${SUSPENSION_RETENTION_YEARS} years for a suspended trainer`, text: 'If you are suspended when your account is erased, we keep a scrambled form of your e-mail, and of your name with your birth date. We use it only to have a person review a new trainer account that matches.'},
      {icon: 'bell-outline', title: 'Short-lived records', text: `A trainer’s replaced document lasts 90 days, activity ${ACTIVITY_RETENTION_DAYS}, unclaimed roster places 30, guardian invitations ${GUARDIAN_LINK_TTL_DAYS} and unfinished uploads 3.`},
    ],
  },
  {
    title: 'Your choices',
    facts: [
      {icon: 'cog-outline', text: 'In Settings you can correct your profile, choose your notifications, download your data and delete your account. Signing out clears what the app saved on your phone.'},
    ],
  },
];
