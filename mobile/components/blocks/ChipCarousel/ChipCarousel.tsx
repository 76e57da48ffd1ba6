import {type FC, type PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

/** A row that scrolls sideways and bleeds through its parent's 15-point padding. */
export const ChipCarousel: FC<PropsWithChildren> = ({children}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="-mx-15 shrink-0 grow-0"
    contentContainerClassName="gap-6 px-15"
  >
    {children}
  </ScrollView>
);
