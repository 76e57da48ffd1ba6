import {type FC} from 'react';
import {useIsOnline} from '@/hooks/useIsOnline';
import {Button, type ButtonProps} from '../Button/Button';

/** A button that writes to the server. It is disabled while offline, and says so. */
export const SubmitButton: FC<ButtonProps & {isPending: boolean}> = (props) => {
  const isOnline = useIsOnline();
  return isOnline ? <Button {...props} /> : <Button {...props} isDisabled icon="cloud-off-outline" label={`${props.label} (offline)`} />;
};
