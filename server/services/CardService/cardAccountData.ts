import {formatCard} from '@repside/contract/money';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {listGuardianIds} from '#server/services/UserService/household';
import {deleteCustomer, listCards} from './savedCards';

export const cardAccountData: AccountDataHandler = {
  async exportData(context, userId) {
    // A guardian can download a child's data, and must not see the child's cards.
    if ((await listGuardianIds(context, userId)).length > 0) return {};
    return {savedCards: (await listCards(context, userId)).map(formatCard)};
  },
  eraseData: deleteCustomer,
};
