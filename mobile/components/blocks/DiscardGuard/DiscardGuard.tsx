import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {DiscardSheet} from '../DiscardSheet/DiscardSheet';

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export const DiscardGuard: FC<{hasUnsavedChanges: boolean}> = ({hasUnsavedChanges}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({data}) => setBlockedAction(data.action));
  return blockedAction && <DiscardSheet onConfirm={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />;
};
