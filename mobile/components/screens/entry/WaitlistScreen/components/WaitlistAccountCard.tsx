import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {DataDownloadRow} from '@/components/screens/account/DataDownloadRow/DataDownloadRow';
import {getFamilyOptions} from '@/generated/@tanstack/react-query.gen';
import {exportAccountData} from '@/generated/sdk.gen';
import {useMember} from '@/hooks/useAccount';
import {ChangeZipSheet} from './ChangeZipSheet';

export const WaitlistAccountCard: FC = () => {
  const navigation = useNavigation();
  const {zip} = useMember();
  const hasChildren = Boolean(useQuery(getFamilyOptions()).data?.children.length);
  const [isChangingZip, setIsChangingZip] = useState(false);
  return (
    <Card title="Your account">
      <RowGroup>
        <ListRow icon="map-marker-outline" title="Change ZIP code" subtitle={`Now ${zip}`} onPress={() => setIsChangingZip(true)} />
        {hasChildren && <ListRow icon="human-male-female-child" title="Family" onPress={() => navigation.navigate('Family')} />}
        <DataDownloadRow title="Download my data" fetchData={() => exportAccountData()} />
        <ListRow icon="trash-can-outline" title="Delete account" subtitle="And leave the waitlist" onPress={() => navigation.navigate('DeleteAccount')} />
      </RowGroup>
      {isChangingZip && <ChangeZipSheet zip={zip} onClose={() => setIsChangingZip(false)} />}
    </Card>
  );
};
