import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';
import {SubmitButton} from '../SubmitButton/SubmitButton';
import {Typography} from '../Typography/Typography';

interface ConfirmSheetProps {
  title: string;
  /** States the cost of the action. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Given when confirming writes to the server. */
  isPending?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export const ConfirmSheet: FC<PropsWithChildren<ConfirmSheetProps>> = (props) => {
  const {title, text, confirmLabel, cancelLabel = 'Not now', isPending, onConfirm, onClose, children} = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography>{text}</Typography>
      {children}
      <View className="gap-10">
        {isPending === undefined
          ? <Button label={confirmLabel} onPress={onConfirm} />
          : <SubmitButton label={confirmLabel} isPending={isPending} onPress={onConfirm} />}
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </Sheet>
  );
};
