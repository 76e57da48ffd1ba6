import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {getChildOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {ChildSignInForm} from './components/ChildSignInForm';

export const ChildSignInScreen: FC<ScreenProps<'ChildSignIn'>> = ({route}) => {
  const query = useQuery(getChildOptions({path: {id: route.params.childId}}));
  return query.data ? <ChildSignInForm child={query.data} /> : <LoadingPage leading="close" title="Own sign-in" query={query} />;
};
