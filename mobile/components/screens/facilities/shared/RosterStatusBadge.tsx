const STATUS_VARIANTS = {pending: 'waiting', confirmed: 'good', completed: 'neutral', cancelled: 'danger'} as const;

export const RosterStatusBadge: FC<{status: RosterStatus}> = ({status}) => <Badge variant={STATUS_VARIANTS[status]} label={ROSTER_STATUS_LABELS[status]} />;
