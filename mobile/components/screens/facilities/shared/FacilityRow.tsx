export const FacilityRow: FC<{facility: FacilitySummary; isSelected?: boolean; onPress(): void}> = ({facility, ...row}) => (
  <ListRow leading={<Avatar name={facility.name} url={facility.logoUrl} />} title={facility.name} subtitle={facility.address} {...row} />
);
