import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {type FC} from 'react';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useIsOnline} from '@/hooks/useIsOnline';
import {mergeClasses} from '@/utils/mergeClasses';

interface FavouriteButtonProps {
  trainerName: string;
  isFavourite: boolean;
  color: string;
  onPress(): void;
  className?: string;
}

export const FavouriteButton: FC<FavouriteButtonProps> = ({trainerName, isFavourite, color, onPress, className}) => {
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={isFavourite ? `Remove ${trainerName} from favourites` : `Add ${trainerName} to favourites`}
      disabled={!isOnline}
      onPress={onPress}
      className={mergeClasses('w-44 items-center justify-center', className)}
    >
      <MaterialCommunityIcons aria-hidden name={isFavourite ? 'heart' : 'heart-outline'} size={25} color={color} />
    </Touchable>
  );
};
