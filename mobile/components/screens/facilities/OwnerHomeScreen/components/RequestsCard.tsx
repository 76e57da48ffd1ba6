export const RequestsCard: FC<{overview: FacilityOverview}> = ({overview: {facility, setup}}) => {
  const navigation = useNavigation();
  return (
    <Touchable
      className="flex-row items-center gap-10 rounded-md bg-waiting-tint px-15 py-5"
      onPress={() => navigation.navigate('FacilityTrainers', {facilityId: facility.id})}
    >
      <Icon name="account-clock-outline" tone="waiting" />
      <Typography variant="strong" tone="waiting" className="flex-1">{formatCount(setup.requestCount, 'trainer asks', 'trainers ask')} to join</Typography>
      <Icon name="chevron-right" tone="waiting" />
    </Touchable>
  );
};
