export const TeamHeading: FC<{team: TeamIdentity; trailing?: ReactNode}> = ({team, trailing}) => (
  <View className="flex-row items-center gap-12">
    <Avatar name={team.name} url={team.logoUrl} size={48} />
    <View className="flex-1">
      <Typography variant="heading">{team.name}</Typography>
      <Typography variant="caption">{joinDetails(formatTeamCategory(team), TEAM_TYPE_LABELS[team.type])}</Typography>
    </View>
    {trailing}
  </View>
);
