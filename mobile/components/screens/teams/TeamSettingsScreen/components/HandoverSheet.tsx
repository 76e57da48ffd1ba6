import {getFirstName} from '@repside/contract/people';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getTeamStaffOptions, handOverTeamMutation} from '@/generated/@tanstack/react-query.gen';
import {type TeamCoach} from '@/generated/types.gen';
import {showToast} from '@/utils/toasts';

export const HandoverSheet: FC<{teamId: string; onClose(): void}> = ({teamId, onClose}) => {
  const query = useQuery({...getTeamStaffOptions({path: {id: teamId}}), select: ({coaches}) => coaches.filter(({isHead}) => !isHead)});
  const [selectedId, setSelectedId] = useState<string>();
  const handover = useMutation({
    ...handOverTeamMutation(),
    onSuccess() {
      showToast({kind: 'success', title: 'Team handed over'});
      onClose();
    },
  });

  const renderAssistants = (assistants: TeamCoach[]): ReactElement => {
    const successor = assistants.find(({id}) => id === selectedId) ?? assistants[0];
    if (!successor) return <Callout text="A team can only go to one of its assistant coaches. Add one on the Roster tab first." />;
    return (
      <>
        <Typography>You stay on as an assistant, and the team is told. Only the new head coach can hand it back.</Typography>
        <RowGroup>
          {assistants.map(({id, name, avatarUrl}) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} url={avatarUrl} size={40} />}
              title={name}
              isSelected={id === successor.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </RowGroup>
        <SubmitButton
          label={`Make ${getFirstName(successor.name)} head coach`}
          isPending={handover.isPending}
          onPress={() => handover.mutate({path: {id: teamId}, body: {userId: successor.id}})}
        />
      </>
    );
  };

  return <Sheet title="Hand the team over" onClose={onClose}><QueryView query={query} skeletonRowCount={1}>{renderAssistants}</QueryView></Sheet>;
};
