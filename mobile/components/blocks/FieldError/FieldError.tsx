import {type FC, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Typography} from '../Typography/Typography';

/** Announces `message` itself, because the `alert` role does so only in browsers. */
export const FieldError: FC<{message: string | undefined}> = ({message}) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Typography role="alert" variant="label" tone="link">{message}</Typography> : null;
};
