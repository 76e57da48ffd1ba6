import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {type BookingDetail} from '@/generated/types.gen';
import {CancelSheet} from './CancelSheet';
import {ProblemSheet} from './ProblemSheet';
import {RefundSheet, WaiveSheet} from './refundSheets';
import {RejectSheet, WithdrawSheet} from './requestSheets';

/** The actions that need a sheet first. The server decides which of them the viewer has. */
const CHANGES = [
  {action: 'report_problem', label: 'Report a problem', SheetComponent: ProblemSheet},
  {action: 'waive', label: 'Waive the late charge', SheetComponent: WaiveSheet},
  {action: 'refund', label: 'Refund this session', SheetComponent: RefundSheet},
  {action: 'reject', label: 'Don’t approve', SheetComponent: RejectSheet},
  {action: 'withdraw', label: 'Withdraw request', SheetComponent: WithdrawSheet},
  {action: 'cancel', label: 'Cancel session', SheetComponent: CancelSheet},
] as const;

export const ChangeActions: FC<{booking: BookingDetail; onRefreshQuote(): void}> = ({booking, onRefreshQuote}) => {
  const [openAction, setOpenAction] = useState<string>();
  const changes = CHANGES.filter(({action}) => booking.actions.includes(action));
  const openChange = changes.find(({action}) => action === openAction);
  const openSheet = (action: string): void => {
    onRefreshQuote();
    setOpenAction(action);
  };
  return (
    <>
      {changes.map(({action, label}) => <Button key={action} variant="quiet" label={label} className="min-h-48 bg-card shadow-card" onPress={() => openSheet(action)} />)}
      {openChange && <openChange.SheetComponent booking={booking} onClose={() => setOpenAction(undefined)} />}
    </>
  );
};
