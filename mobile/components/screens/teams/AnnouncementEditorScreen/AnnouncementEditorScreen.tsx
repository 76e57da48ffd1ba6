export const AnnouncementEditorScreen: FC<ScreenProps<'AnnouncementEditor'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const form = useRequestForm({
    defaultValues: {text: '', isPinned: false},
    schema: announcementInputSchema,
    sendRequest: (body) => postAnnouncement({path: {id: teamId}, body}),
    onSuccess: () => navigation.popTo('Team', {teamId, section: 'news'}),
  });
  return (
    <FormPage leading="close" title="New announcement" form={form} submitLabel="Send to the team">
      <form.Field name="text">
        {(field) => <TextField multiline label="Announcement" hint="Goes to every player and guardian by push and e-mail" {...bindField(field)} />}
      </form.Field>
      <form.Field name="isPinned">{(field) => <SwitchRow label="Pin it" hint="Stays at the top of the news" {...bindField(field)} />}</form.Field>
    </FormPage>
  );
};
