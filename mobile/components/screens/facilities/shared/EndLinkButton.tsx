import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {endFacilityLinkMutation} from '@/generated/@tanstack/react-query.gen';

interface EndLinkButtonProps {
  linkId: string;
  label: 'Unlink' | 'Withdraw';
  title: string;
  /** States what ending the link costs. */
  text: string;
  onEnded?(): void;
}

/** Unlinks, or withdraws the viewer's own invitation or request, after a confirmation. */
export const EndLinkButton: FC<EndLinkButtonProps> = ({linkId, label, title, text, onEnded}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const endLink = useMutation({
    ...endFacilityLinkMutation(),
    onSuccess() {
      setIsConfirming(false);
      onEnded?.();
    },
  });
  return (
    <>
      <TextLink label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          text={text}
          confirmLabel={label}
          isPending={endLink.isPending}
          onConfirm={() => endLink.mutate({path: {id: linkId}})}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
