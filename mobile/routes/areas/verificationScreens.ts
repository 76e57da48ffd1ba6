import {DocumentViewerScreen} from '@/components/screens/verification/DocumentViewerScreen/DocumentViewerScreen';
import {VerificationScreen} from '@/components/screens/verification/VerificationScreen/VerificationScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    Verification: undefined;
    DocumentViewer: {documentId: string};
  }
}

export const verificationScreens = [
  defineScreen({
    name: 'Verification',
    component: VerificationScreen,
    path: 'verification',
    audience: ['trainer'],
    menu: {label: 'Verification', icon: 'shield-check-outline'},
  }),
  defineScreen({name: 'DocumentViewer', component: DocumentViewerScreen, path: 'documents/:documentId', audience: ['trainer', 'admin']}),
];
