import {FAMILY_ROLES} from '@repside/contract/trainers';
import {type FC} from 'react';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {type TrainerProfile} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useSetFavourite} from '@/hooks/useSetFavourite';
import {PALETTES} from '@/theme/palettes';
import {shareText} from '@/utils/device/sharing';
import {FavouriteButton} from '../../FavouriteButton/FavouriteButton';

export const ProfileActions: FC<{trainer: TrainerProfile}> = ({trainer: {id, name, shareUrl, isFavourite}}) => {
  const {role} = useMember();
  const setFavourite = useSetFavourite();
  return (
    <>
      <IconButton icon="share-variant-outline" label="Share profile" tone="white" onPress={() => shareText(`${name} on Repside: ${shareUrl}`)} />
      {FAMILY_ROLES.includes(role) && (
        <FavouriteButton
          trainerName={name}
          isFavourite={isFavourite}
          color={isFavourite ? PALETTES.dark.link : PALETTES.dark.white}
          onPress={() => setFavourite({trainerId: id, isFavourite: !isFavourite})}
        />
      )}
    </>
  );
};
