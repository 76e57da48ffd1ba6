import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {previewAccountDeletionOptions} from '@/generated/@tanstack/react-query.gen';
import {deleteAccount, exportAccountData} from '@/generated/sdk.gen';
import {useRuntime} from '@/hooks/useRuntime';
import {showToast} from '@/utils/toasts';
import {DeletionPage} from '../DeletionPage/DeletionPage';
import {PREVIEW_QUERY_OPTIONS} from '../previewQueryOptions';

export const DeleteAccountScreen: FC = () => {
  const {session} = useRuntime();
  const query = useQuery({...previewAccountDeletionOptions(), ...PREVIEW_QUERY_OPTIONS});
  const deletion = useMutation({
    mutationFn: () => deleteAccount(),
    meta: {skipRefresh: true},
    async onSuccess() {
      await session.endSession();
      showToast({kind: 'success', title: 'Your account was deleted'});
    },
  });
  return <DeletionPage possessive="my" query={query} deletion={deletion} fetchData={() => exportAccountData()} />;
};
