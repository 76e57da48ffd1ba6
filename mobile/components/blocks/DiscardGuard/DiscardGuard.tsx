import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {ConfirmSheet} from '../ConfirmSheet/ConfirmSheet';

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export const DiscardGuard: FC<{hasUnsavedChanges: boolean}> = ({hasUnsavedChanges}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({data}) => setBlockedAction(data.action));
  return blockedAction && (
    <ConfirmSheet
      title="Discard changes?"
      text="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
};
