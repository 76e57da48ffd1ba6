import {useColorScheme} from 'react-native';
import {type Palette, PALETTES} from '@/theme/palettes';

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light);
