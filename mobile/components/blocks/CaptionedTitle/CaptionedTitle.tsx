import {type FC} from 'react';
import {Typography} from '../Typography/Typography';

/** A `Page` title over the name of the team or facility that the page belongs to. */
export const CaptionedTitle: FC<{title: string; caption: string | undefined}> = ({title, caption}) => (
  <>
    <Typography role="heading" variant="title">{title}</Typography>
    {caption ? <Typography variant="caption" numberOfLines={1} className="-mt-2 pb-5">{caption}</Typography> : null}
  </>
);
