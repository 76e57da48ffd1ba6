import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {showToast} from '@/utils/toasts';

interface DecisionOption<Decision> {
  decision: Decision;
  label: string;
  confirmLabel: string;
  /** States the cost of the decision. */
  text: string;
  successTitle: string;
}

interface ReportDecisionsProps<Decision> {
  options: DecisionOption<Decision>[];
  sendDecision(decision: Decision): Promise<unknown>;
}

/** A row of buttons, each of which asks for confirmation before it sends its decision. */
export const ReportDecisions = <Decision extends string>({options, sendDecision}: ReportDecisionsProps<Decision>): ReactElement => {
  const [selected, setSelected] = useState<DecisionOption<Decision>>();
  const mutation = useMutation({
    mutationFn: (option: DecisionOption<Decision>) => sendDecision(option.decision),
    onSuccess: (result, option) => showToast({kind: 'success', title: option.successTitle}),
    onSettled: () => setSelected(undefined),
  });
  return (
    <View className="flex-row gap-10">
      {options.map((option) => <Button key={option.decision} variant="secondary" label={option.label} className="flex-1" onPress={() => setSelected(option)} />)}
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
    </View>
  );
};
