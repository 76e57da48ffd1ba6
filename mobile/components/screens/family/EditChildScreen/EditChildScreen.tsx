import {childProfileSchema} from '@repside/contract/inputs/family';
import {getFirstName} from '@repside/contract/people';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {ProfileForm} from '@/components/screens/account/ProfileForm/ProfileForm';
import {getChildOptions} from '@/generated/@tanstack/react-query.gen';
import {updateChild} from '@/generated/sdk.gen';
import {type ScreenProps} from '@/routes/defineScreen';

export const EditChildScreen: FC<ScreenProps<'EditChild'>> = ({route}) => {
  const path = {id: route.params.childId};
  const query = useQuery(getChildOptions({path}));
  if (!query.data) return <LoadingPage leading="close" title="Edit profile" query={query} />;
  return (
    <ProfileForm
      title={`Edit ${getFirstName(query.data.name)}`}
      profile={{...query.data, username: null}}
      canEditBirthDate
      schema={childProfileSchema}
      sendRequest={(body) => updateChild({path, body})}
    />
  );
};
