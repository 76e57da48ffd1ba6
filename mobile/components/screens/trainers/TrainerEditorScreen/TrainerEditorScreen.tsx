import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getOwnTrainerProfileOptions} from '@/generated/@tanstack/react-query.gen';
import {EDITOR_TITLE, ProfileForm} from './components/ProfileForm';

export const TrainerEditorScreen: FC = () => {
  const query = useQuery(getOwnTrainerProfileOptions());
  if (query.data) return <ProfileForm ownProfile={query.data} />;
  return <Page title={EDITOR_TITLE}><ScrollArea><QueryView query={query}>{() => null}</QueryView></ScrollArea></Page>;
};
