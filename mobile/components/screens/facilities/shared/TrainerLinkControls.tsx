import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerFacilityLink} from '@/generated/types.gen';
import {EndLinkButton} from './EndLinkButton';
import {LinkAnswerButtons} from './LinkAnswerButtons';

/** The state of a trainer's link to a facility, with the trainer's actions on it. */
export const TrainerLinkControls: FC<{link: TrainerFacilityLink}> = ({link: {id, status, facility, spaceCount}}) => {
  if (status === 'invited') {
    return (
      <>
        <Typography variant="caption">
          You’re invited. The owner will see your sessions there, what they cost, and each athlete’s first name and initial, but nothing held elsewhere.
        </Typography>
        <LinkAnswerButtons linkId={id} />
      </>
    );
  }
  if (status === 'requested') {
    return (
      <View className="min-h-30 flex-row items-center justify-between gap-10">
        <Badge variant="waiting" label="Waiting for the owner" className="shrink" />
        <EndLinkButton linkId={id} label="Withdraw" title="Withdraw your request?" text={`You can ask ${facility.name} again later.`} />
      </View>
    );
  }
  return (
    <>
      {spaceCount === 0 && <Callout variant="waiting" text="No space there is set up for your sports, so families can’t book it yet. Ask the owner to add one." />}
      <View className="min-h-30 flex-row items-center justify-between gap-10">
        <Badge variant="good" label={`Linked · ${formatCount(spaceCount, 'space')} for your sports`} className="shrink" />
        <EndLinkButton
          linkId={id}
          label="Unlink"
          title={`Unlink from ${facility.name}?`}
          text="Families will no longer be able to book you there. Sessions already booked stay, but can’t move to another time."
        />
      </View>
    </>
  );
};
