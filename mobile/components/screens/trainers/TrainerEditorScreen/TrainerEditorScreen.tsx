import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {getOwnTrainerProfileOptions} from '@/generated/@tanstack/react-query.gen';
import {EDITOR_TITLE, ProfileForm} from './components/ProfileForm';

export const TrainerEditorScreen: FC = () => {
  const query = useQuery(getOwnTrainerProfileOptions());
  if (query.data) return <ProfileForm ownProfile={query.data} />;
  return <LoadingPage title={EDITOR_TITLE} query={query} />;
};
