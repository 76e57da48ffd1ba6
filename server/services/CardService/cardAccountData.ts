import {formatCard} from '@repside/contract/money';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {deleteCustomer, listCards} from './savedCards';

export const cardAccountData: AccountDataHandler = {
  exportData: async (context, userId) => ({savedCards: (await listCards(context, userId)).map(formatCard)}),
  eraseData: deleteCustomer,
};
