import {Children, type FC, isValidElement, type PropsWithChildren} from 'react';
import {View} from 'react-native';

/** Stacks rows inside a `Card` or `Sheet` with a rule between them. */
export const RowGroup: FC<PropsWithChildren> = ({children}) => (
  <View className="-my-8">
    {Children.toArray(children).filter(isValidElement).map((child, index) => (
      <View key={child.key} className={index > 0 ? 'border-t border-fill' : 'border-fill'}>{child}</View>
    ))}
  </View>
);
