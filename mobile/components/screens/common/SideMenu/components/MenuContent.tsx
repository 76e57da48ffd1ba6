import {CommonActions, useNavigation} from '@react-navigation/native';
import {ROLE_LABELS} from '@repside/contract/roles';
import {partition} from 'es-toolkit';
import {type FC, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useMember} from '@/hooks/useAccount';
import {useSignOut} from '@/hooks/useSignOut';
import {canOpenScreen, type ScreenDefinition} from '@/routes/defineScreen';
import {HERO_GRADIENT} from '@/theme/palettes';
import {MenuLink, type MenuLinkProps} from './MenuLink';

export const MenuContent: FC<{screens: ScreenDefinition[]; onSelect(): void}> = ({screens, onSelect}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const member = useMember();
  const signOut = useSignOut();

  const openScreen = (name: string): void => {
    onSelect();
    navigation.dispatch(CommonActions.navigate(name));
  };
  const listScreens = (section?: 'account' | 'about'): ScreenDefinition[] =>
    screens.filter((screen) => screen.menu && screen.menu.section === section && canOpenScreen(screen, member.role));
  const renderLinks = (variant: MenuLinkProps['variant'], linkedScreens: ScreenDefinition[]): ReactNode =>
    linkedScreens.map(({name, menu}) => menu && <MenuLink key={name} variant={variant} {...menu} onPress={() => openScreen(name)} />);
  const [roleScreens, sharedScreens] = partition(listScreens(), ({audience}) => audience !== 'everyone' && audience.length === 1);

  return (
    <View className="flex-1 bg-card">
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
        {roleScreens.length > 0 && <View className="border-b border-fill py-5">{renderLinks('row', roleScreens)}</View>}
        <View className="py-5">{renderLinks('row', sharedScreens)}</View>
      </ScrollView>
      <View className="flex-row flex-wrap border-t border-fill px-10 py-5">
        {renderLinks('tile', listScreens('account'))}
        <MenuLink variant="tile" label="Sign out" icon="logout" onPress={signOut} />
      </View>
      <View className="flex-row flex-wrap border-t border-fill bg-page px-10" style={{paddingBottom: insets.bottom}}>{renderLinks('quiet', listScreens('about'))}</View>
    </View>
  );
};
