import {ROLES, SELECTABLE_ROLES} from '@repside/contract/roles';
import {AuthorVideosScreen} from '@/components/screens/videos/AuthorVideosScreen/AuthorVideosScreen';
import {BlockedAccountsScreen} from '@/components/screens/videos/BlockedAccountsScreen/BlockedAccountsScreen';
import {MyVideosScreen} from '@/components/screens/videos/MyVideosScreen/MyVideosScreen';
import {UploadVideoScreen} from '@/components/screens/videos/UploadVideoScreen/UploadVideoScreen';
import {VideoScreen} from '@/components/screens/videos/VideoScreen/VideoScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    Video: {videoId: string};
    AuthorVideos: {authorId: string};
    MyVideos: undefined;
    /** With `videoId`, shows that upload's progress instead of the form. */
    UploadVideo: {videoId?: string} | undefined;
    BlockedAccounts: undefined;
  }
}

export const videoScreens = [
  defineScreen({name: 'Video', component: VideoScreen, path: 'videos/:videoId', audience: ROLES}),
  defineScreen({name: 'AuthorVideos', component: AuthorVideosScreen, path: 'highlights/:authorId', audience: ROLES}),
  defineScreen({name: 'MyVideos', component: MyVideosScreen, path: 'my-videos', audience: SELECTABLE_ROLES, menu: {label: 'My videos', icon: 'video-outline'}}),
  defineScreen({name: 'UploadVideo', component: UploadVideoScreen, path: 'upload', audience: SELECTABLE_ROLES}),
  defineScreen({name: 'BlockedAccounts', component: BlockedAccountsScreen, path: 'blocked-accounts', audience: ROLES}),
];
