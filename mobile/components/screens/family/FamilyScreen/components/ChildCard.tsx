import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ConsentBadge} from '@/components/screens/family/ConsentBadge/ConsentBadge';
import {type ChildSummary} from '@/generated/types.gen';

export const ChildCard: FC<{child: ChildSummary}> = ({child}) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Child', {childId: child.id})} className="flex-row items-center gap-12">
      <Avatar name={child.name} url={child.avatarUrl} size={64} />
      <View className="flex-1 items-start gap-2">
        <Typography variant="heading">{child.name}</Typography>
        <Typography variant="caption">Age {child.age} · {child.username ? `@${child.username}` : 'Managed by you'}</Typography>
        <ConsentBadge consent={child.consent} />
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
};
