import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {requestFacilityLinkMutation} from '@/generated/@tanstack/react-query.gen';
import {type FacilityPage} from '@/generated/types.gen';
import {TrainerLinkControls} from '../../shared/TrainerLinkControls';

/** What a trainer can do about the facility: ask to join it, or manage their link. */
export const LinkFooter: FC<{facility: FacilityPage}> = ({facility}) => {
  const request = useMutation(requestFacilityLinkMutation());
  if (facility.link) return <TrainerLinkControls link={facility.link} />;
  return <SubmitButton label="Ask to train here" isPending={request.isPending} onPress={() => request.mutate({path: {id: facility.id}})} />;
};
