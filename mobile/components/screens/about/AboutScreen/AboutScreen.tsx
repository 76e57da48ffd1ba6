import Constants from 'expo-constants';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type ScreenProps} from '@/routes/defineScreen';
import {openExternalUrl} from '@/utils/device/openExternalUrl';
import {ContactRow} from '../ContactRow/ContactRow';
import {LaunchStatesCard} from '../LaunchStatesCard/LaunchStatesCard';

const CREDITS = [
  {title: 'GeoNames', subtitle: 'ZIP codes and cities, adapted · CC BY 4.0', url: 'https://www.geonames.org'},
  {title: 'U.S. Census Bureau', subtitle: 'State and county outlines · public domain', url: 'https://www.census.gov'},
  {title: 'Natural Earth', subtitle: 'Coasts, lakes and rivers · public domain', url: 'https://www.naturalearthdata.com'},
  {title: '© OpenStreetMap contributors', subtitle: 'Time zone boundaries · ODbL', url: 'https://www.openstreetmap.org/copyright'},
  {title: 'Barlow', subtitle: 'Typeface by Jeremy Tribby · SIL Open Font License', url: 'https://github.com/jpt/barlow'},
  {title: 'Material Design Icons', subtitle: 'Pictogrammers · Apache 2.0', url: 'https://pictogrammers.com'},
];

export const AboutScreen: FC<ScreenProps<'About'>> = ({navigation}) => {
  const subheader = (
    <View className="gap-10 pb-8">
      <Logo size={52} tone="white" />
      <Typography tone="white" className="text-[17px]">Trainers, teams and facilities for young athletes, in one place.</Typography>
      <Typography variant="caption" tone="hero-muted">Version {Constants.expoConfig?.version}</Typography>
    </View>
  );
  return (
    <Page isHero subheader={subheader}>
      <ScrollArea isRefreshable>
        <Card>
          <RowGroup>
            <ContactRow title="Contact us" />
            <ListRow icon="help-circle-outline" title="FAQ" onPress={() => navigation.navigate('Faq')} />
            <ListRow icon="shield-lock-outline" title="Privacy notice" onPress={() => navigation.navigate('Privacy')} />
          </RowGroup>
        </Card>
        <LaunchStatesCard />
        <Card title="Data and credits">
          <RowGroup>
            {CREDITS.map(({url, ...credit}) => (
              <ListRow key={url} {...credit} trailing={<Icon name="open-in-new" size={18} tone="muted" />} onPress={() => openExternalUrl(url, url)} />
            ))}
          </RowGroup>
        </Card>
      </ScrollArea>
    </Page>
  );
};
