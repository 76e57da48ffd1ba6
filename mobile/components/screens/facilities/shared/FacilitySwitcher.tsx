import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {useSelectedFacility} from '@/hooks/useSelectedFacility';
import {type ColorToken} from '@/theme/palettes';
import {FacilityRow} from './FacilityRow';

/** A header button for an owner with several facilities. It renders nothing for an owner with one. */
export const FacilitySwitcher: FC<{tone: ColorToken}> = ({tone}) => {
  const navigation = useNavigation();
  const {facilities, facility: selected, selectFacility} = useSelectedFacility();
  const [isOpen, setIsOpen] = useState(false);
  if (facilities.length < 2) return null;

  const switchFacility = (facilityId: string): void => {
    setIsOpen(false);
    selectFacility(facilityId);
  };
  const addFacility = (): void => {
    setIsOpen(false);
    navigation.navigate('NewFacility');
  };
  return (
    <>
      <IconButton icon="swap-horizontal" label="Switch facility" tone={tone} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Your facilities" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {facilities.map((facility) => (
              <FacilityRow key={facility.id} facility={facility} isSelected={facility.id === selected?.id} onPress={() => switchFacility(facility.id)} />
            ))}
          </RowGroup>
          <Button variant="secondary" icon="plus" label="Add a facility" onPress={addFacility} />
        </Sheet>
      )}
    </>
  );
};
