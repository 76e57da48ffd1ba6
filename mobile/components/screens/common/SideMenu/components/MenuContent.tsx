import {CommonActions, useNavigation} from '@react-navigation/native';
import {ROLE_LABELS} from '@repside/contract/roles';
import {type FC, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useMember} from '@/hooks/useAccount';
import {useSignOut} from '@/hooks/useSignOut';
import {canOpenScreen, type ScreenDefinition} from '@/routes/defineScreen';
import {HERO_GRADIENT} from '@/theme/palettes';

export const MenuContent: FC<{screens: ScreenDefinition[]; onSelect(): void}> = ({screens, onSelect}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const member = useMember();
  const signOut = useSignOut();

  const renderLink = (label: string, icon: IconName, onPress: () => void): ReactNode => {
    const handlePress = (): void => {
      onSelect();
      onPress();
    };
    return (
      <Touchable key={label} onPress={handlePress} className="flex-row items-center gap-15 px-20">
        <Icon name={icon} tone="link" />
        <Typography variant="strong" className="shrink text-[16px]">{label}</Typography>
      </Touchable>
    );
  };
  const renderSection = (section?: 'account' | 'about'): ReactNode => screens
    .filter((screen) => screen.menu?.section === section && canOpenScreen(screen, member.role))
    .map(({name, menu}) => menu && renderLink(menu.label, menu.icon, () => navigation.dispatch(CommonActions.navigate(name))));

  return (
    <View className="flex-1 bg-card" style={{paddingBottom: insets.bottom}}>
      <View className="flex-row items-center gap-10 bg-black p-15" style={{paddingTop: insets.top + 15}}>
        <Gradient colors={HERO_GRADIENT} />
        <Avatar name={member.name} url={member.avatarUrl} size={48} />
        <View className="flex-1">
          <Typography variant="figure" tone="white" numberOfLines={2}>{member.name}</Typography>
          <View className="flex-row flex-wrap items-center gap-6">
            <Typography tone="hero-muted">@{member.username}</Typography>
            <Badge variant="role" label={ROLE_LABELS[member.role]} />
          </View>
        </View>
      </View>
      <ScrollView>
        <View className="py-5">{renderSection()}</View>
        <View className="border-t border-fill py-5">{renderSection('account')}{renderLink('Sign out', 'logout', signOut)}</View>
      </ScrollView>
      <View className="flex-row flex-wrap border-t border-fill py-5">{renderSection('about')}</View>
    </View>
  );
};
