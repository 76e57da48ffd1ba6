import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getDocumentPageOptions} from '@/generated/@tanstack/react-query.gen';
import {type DocumentPage} from '@/generated/types.gen';

/** The server audits each fetch as a look, so a page is fetched whenever a screen opens it, never in the background, and is not kept. */
export const useDocumentPage = (documentId: string, pageNumber: number): UseQueryResult<DocumentPage, unknown> => useQuery({
  ...getDocumentPageOptions({path: {id: documentId, pageNumber}}),
  gcTime: 0,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
  placeholderData: keepPreviousData,
  meta: {skipRefresh: true, skipPersistence: true},
});
