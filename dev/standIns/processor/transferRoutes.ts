import {sumBy} from 'es-toolkit';
import {type FastifyInstance} from 'fastify';
import {addObject, buildList, createInvalidRequestError, type Metadata, parseAmount, type ProcessorState, requireObject, type Transfer} from './ProcessorState';

type TransferForm = Pick<Transfer, 'destination' | 'source_transaction' | 'transfer_group' | 'metadata'> & {amount: string};

export function registerTransferRoutes(app: FastifyInstance, state: ProcessorState): void {
  app.post<{Body: TransferForm}>('/v1/transfers', ({body}) => {
    const {destination, source_transaction, transfer_group, metadata} = body;
    const account = requireObject(state.accounts, destination);
    if (account.capabilities.transfers !== 'active') {
      throw createInvalidRequestError('insufficient_capabilities_for_transfer', `${account.id} does not have the transfers capability`);
    }
    const chargedAmount = Object.values(state.paymentIntents).find((intent) => intent.latest_charge === source_transaction)?.amount_received ?? 0;
    const earlierTransfers = buildList(state.transfers, (transfer) => transfer.source_transaction === source_transaction).data;
    const amount = parseAmount(body.amount, 1, chargedAmount - sumBy(earlierTransfers, (transfer) => transfer.amount));
    account.balance += amount;
    return addObject(state.transfers, 'tr', {destination, source_transaction, transfer_group, metadata, amount, amount_reversed: 0});
  });

  app.get<{Querystring: {transfer_group: string}}>('/v1/transfers', ({query}) =>
    buildList(state.transfers, (transfer) => transfer.transfer_group === query.transfer_group));

  app.post<{Params: {id: string}; Body: {amount: string; metadata: Metadata}}>('/v1/transfers/:id/reversals', ({params, body}) => {
    const transfer = requireObject(state.transfers, params.id);
    const amount = parseAmount(body.amount, 1, transfer.amount - transfer.amount_reversed);
    transfer.amount_reversed += amount;
    requireObject(state.accounts, transfer.destination).balance -= amount;
    return addObject(state.reversals, 'trr', {transfer: transfer.id, amount, metadata: body.metadata});
  });

  app.get<{Params: {id: string}}>('/v1/transfers/:id/reversals', ({params}) => buildList(state.reversals, ({transfer}) => transfer === params.id));
}
