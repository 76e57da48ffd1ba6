import {addObject} from '#dev/standIns/processor/ProcessorState';
import {type LocalStack} from '#dev/startLocalStack';
import {getOnlyRow} from '#server/db/queries';
import {payoutAccounts} from '#server/db/schema/payments';
import {findPayoutAccount} from '#server/services/PayoutService/payoutAccounts';

/** Gives a trainer who has no payout account one that is ready. Returns the id of the trainer's account at the processor. */
export async function onboardTrainer({context, processor}: LocalStack, trainer: {id: string}): Promise<string> {
  const existing = await findPayoutAccount(context, trainer.id);
  if (existing) return existing.accountId;
  const account = addObject(processor.state.accounts, 'acct', {capabilities: {transfers: 'active'}, balance: 0});
  const rows = await context.db.insert(payoutAccounts).values({trainerId: trainer.id, accountId: account.id, isReady: true})
    .onConflictDoUpdate({target: payoutAccounts.trainerId, set: {trainerId: trainer.id}})
    .returning();
  return getOnlyRow(rows).accountId;
}
