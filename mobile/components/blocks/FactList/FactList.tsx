import {type FC} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';

export interface Fact {
  icon: IconName;
  title?: string;
  text: string;
}

/** Short paragraphs, each led by an icon. */
export const FactList: FC<{facts: readonly Fact[]}> = ({facts}) => (
  <View className="gap-12">
    {facts.map(({icon, title, text}) => (
      <View key={title ?? text} className="flex-row gap-12">
        <Icon name={icon} tone="link" />
        <View className="flex-1">
          {title ? <Typography variant="strong">{title}</Typography> : null}
          <Typography tone={title ? 'muted' : 'ink'}>{text}</Typography>
        </View>
      </View>
    ))}
  </View>
);
