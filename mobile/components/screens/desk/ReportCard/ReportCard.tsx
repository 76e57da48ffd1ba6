import {useMutation} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {showToast} from '@/utils/toasts';

interface DecisionOption<Decision> {
  decision: Decision;
  label: string;
  confirmLabel: string;
  /** States the cost of the decision. */
  text: string;
  successTitle: string;
}

interface ReportCardProps<Decision> {
  /** The person whom the report concerns. */
  name: string;
  subtitle: string;
  trailing?: ReactElement;
  onOpenPerson?(): void;
  /** What was reported. */
  children: ReactNode;
  options: DecisionOption<Decision>[];
  sendDecision(decision: Decision): Promise<unknown>;
}

/** One case of a report queue. Each of its buttons asks for confirmation before it sends its decision. */
export const ReportCard = <Decision extends string>(props: ReportCardProps<Decision>): ReactElement => {
  const {name, subtitle, trailing, onOpenPerson, children, options, sendDecision} = props;
  const [selected, setSelected] = useState<DecisionOption<Decision>>();
  const mutation = useMutation({
    mutationFn: (option: DecisionOption<Decision>) => sendDecision(option.decision),
    onSuccess: (result, option) => showToast({kind: 'success', title: option.successTitle}),
    onSettled: () => setSelected(undefined),
  });
  return (
    <Card className="gap-12">
      <ListRow className="py-0" leading={<Avatar name={name} size={48} />} title={name} subtitle={subtitle} trailing={trailing} onPress={onOpenPerson} />
      {children}
      <View className="flex-row flex-wrap gap-10">
        {options.map((option) => (
          <Button key={option.decision} variant="secondary" label={option.label} className="grow basis-[40%]" onPress={() => setSelected(option)} />
        ))}
      </View>
      {selected && (
        <ConfirmSheet
          title={`${selected.confirmLabel}?`}
          text={selected.text}
          confirmLabel={selected.confirmLabel}
          isPending={mutation.isPending}
          onConfirm={() => mutation.mutate(selected)}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Card>
  );
};
