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
