import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';

export const QuestionRow: FC<{question: string; answer: string}> = ({question, answer}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} className="min-h-48 flex-row items-center gap-10 py-10">
        <Typography variant="strong" className="flex-1">{question}</Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isExpanded && <Typography tone="muted" className="pb-12">{answer}</Typography>}
    </View>
  );
};
