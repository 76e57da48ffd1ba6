import {type FastifyInstance} from 'fastify';
import {renderDashboardPage, renderOnboardingPage, sendPage} from './hostedPages';
import {completeOnboarding, payOutBalance} from './processorActions';
import {addObject, buildList, createInvalidRequestError, generateId, type ProcessorState, requireObject} from './ProcessorState';

interface IdRoute {
  Params: {id: string};
}

/** The header with which the adapter's client acts as a connected account. */
interface ConnectedRoute {
  Headers: {'stripe-account': string};
}

export function registerAccountRoutes(app: FastifyInstance, state: ProcessorState): void {
  app.post('/v1/accounts', () => addObject(state.accounts, 'acct', {capabilities: {transfers: 'inactive'}, balance: 0}));

  app.get<IdRoute>('/v1/accounts/:id', ({params}) => requireObject(state.accounts, params.id));

  app.get<ConnectedRoute>('/v1/balance', ({headers}) =>
    ({available: [{currency: 'usd', amount: requireObject(state.accounts, headers['stripe-account']).balance}], pending: []}));

  app.get<ConnectedRoute>('/v1/payouts', ({headers}) => buildList(state.payouts, ({account}) => account === headers['stripe-account']));

  app.post<{Body: {account: string; return_url: string; refresh_url: string}}>('/v1/account_links', ({body}) => {
    const id = generateId('link');
    state.accountLinks[id] = {...body, account: requireObject(state.accounts, body.account).id, isVisited: false};
    return {url: `${app.listeningOrigin}/onboarding/${id}`};
  });

  app.post<IdRoute>('/v1/accounts/:id/login_links', ({params}) => {
    const account = requireObject(state.accounts, params.id);
    if (account.capabilities.transfers !== 'active') throw createInvalidRequestError('account_invalid', `${account.id} has not completed onboarding`);
    return {url: `${app.listeningOrigin}/dashboard/${account.id}`};
  });

  app.get<IdRoute>('/onboarding/:id', ({params}, reply) => {
    const link = requireObject(state.accountLinks, params.id);
    if (link.isVisited) return reply.redirect(link.refresh_url, 303);
    link.isVisited = true;
    return sendPage(reply, renderOnboardingPage(link.return_url));
  });

  app.post<IdRoute>('/onboarding/:id', ({params}, reply) => {
    const link = requireObject(state.accountLinks, params.id);
    completeOnboarding(state, link.account);
    return reply.redirect(link.return_url, 303);
  });

  app.get<IdRoute>('/dashboard/:id', ({params}, reply) => sendPage(reply, renderDashboardPage(requireObject(state.accounts, params.id))));

  app.post<IdRoute>('/dashboard/:id', ({params, url}, reply) => {
    if (requireObject(state.accounts, params.id).balance > 0) payOutBalance(state, params.id);
    return reply.redirect(url, 303);
  });
}
