import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';

interface RemoveButtonProps {
  label: string;
  /** States the effect of removing. */
  text: string;
  sendRequest(): Promise<unknown>;
  onRemoved(): void;
}

export const RemoveButton: FC<RemoveButtonProps> = ({label, text, sendRequest, onRemoved}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({mutationFn: sendRequest, onSuccess: onRemoved});
  return (
    <>
      <Button variant="quiet" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          text={text}
          confirmLabel="Remove"
          isPending={removal.isPending}
          onConfirm={removal.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
