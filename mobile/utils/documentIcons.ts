import {type DocumentKind} from '@repside/contract/verification';
import {type IconName} from '@/components/blocks/Icon/Icon';

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {id: 'card-account-details-outline', background: 'file-certificate-outline'};
