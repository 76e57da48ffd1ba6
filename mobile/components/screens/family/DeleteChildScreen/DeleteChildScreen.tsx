import {getFirstName} from '@repside/contract/people';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {DeletionPage} from '@/components/screens/account/DeletionPage/DeletionPage';
import {PREVIEW_QUERY_OPTIONS} from '@/components/screens/account/previewQueryOptions';
import {previewChildDeletionOptions} from '@/generated/@tanstack/react-query.gen';
import {deleteChild, exportChildData} from '@/generated/sdk.gen';
import {type ScreenProps} from '@/routes/defineScreen';

export const DeleteChildScreen: FC<ScreenProps<'DeleteChild'>> = ({navigation, route}) => {
  const path = {id: route.params.childId};
  const query = useQuery({...previewChildDeletionOptions({path}), ...PREVIEW_QUERY_OPTIONS});
  const deletion = useMutation({mutationFn: () => deleteChild({path}), onSuccess: () => navigation.popTo('Family')});
  const possessive = query.data ? `${getFirstName(query.data.name)}’s` : 'their';
  return <DeletionPage possessive={possessive} query={query} deletion={deletion} fetchData={() => exportChildData({path})} />;
};
