/** What a trainer can do about the facility: ask to join it, or manage their link. */
export const LinkFooter: FC<{facility: FacilityPage}> = ({facility}) => {
  const request = useMutation(requestFacilityLinkMutation());
  if (facility.link) return <TrainerLinkControls link={facility.link} />;
  return <SubmitButton label="Ask to train here" isPending={request.isPending} onPress={() => request.mutate({path: {id: facility.id}})} />;
};
