import {type ComponentProps, type FC} from 'react';
import {TextField} from '../TextField/TextField';

export const EmailField: FC<ComponentProps<typeof TextField>> = (props) => (
  <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} placeholder="name@example.com" {...props} />
);
