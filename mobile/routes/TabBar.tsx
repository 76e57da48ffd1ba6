import {type FC} from 'react';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useMember} from '@/hooks/useAccount';
import {listRoleTabs} from './listRoleTabs';
import {TAB_ICONS, type TabName} from './TabDefinition';

const CONTENT_HEIGHT = 58;
// VoiceOver has no trait for `tab`.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const useTabBarHeight = (): number => CONTENT_HEIGHT + useSafeAreaInsets().bottom;

export const TabBar: FC<{selectedName: string | undefined; onSelect(name: TabName): void}> = ({selectedName, onSelect}) => {
  const {role} = useMember();
  const height = useTabBarHeight();
  return (
    <View role="tablist" className="flex-row border-t border-fill bg-card" style={{height, paddingBottom: height - CONTENT_HEIGHT}}>
      {listRoleTabs(role).map(({name}) => {
        const isSelected = name === selectedName;
        const tone = isSelected ? 'link' : 'muted';
        return (
          <Touchable key={name} role={TAB_ROLE} aria-label={name} aria-selected={isSelected} onPress={() => onSelect(name)} className="flex-1 items-center pt-8">
            <Icon name={TAB_ICONS[name][isSelected ? 'selectedIcon' : 'icon']} size={25} tone={tone} />
            <Typography variant="label" tone={tone} allowFontScaling={false} className="text-[12px]">{name}</Typography>
          </Touchable>
        );
      })}
    </View>
  );
};
