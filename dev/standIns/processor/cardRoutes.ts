import {type FastifyInstance} from 'fastify';
import {buildList, createInvalidRequestError, generateId, type ProcessorState, requireObject} from './ProcessorState';

export function registerCardRoutes(app: FastifyInstance, state: ProcessorState): void {
  app.post('/v1/customers', () => ({id: generateId('cus')}));

  app.delete<{Params: {id: string}}>('/v1/customers/:id', ({params}) => {
    for (const method of buildList(state.paymentMethods, ({customer}) => customer === params.id).data) method.customer = null;
    return {id: params.id, deleted: true};
  });

  app.get<{Querystring: {customer: string}}>('/v1/payment_methods', ({query}) => buildList(state.paymentMethods, ({customer}) => customer === query.customer));

  app.post<{Params: {id: string}}>('/v1/payment_methods/:id/detach', ({params}) => {
    const method = requireObject(state.paymentMethods, params.id);
    if (!method.customer) throw createInvalidRequestError('payment_method_unexpected_state', `${method.id} is not attached to a customer`);
    return Object.assign(method, {customer: null});
  });
}
