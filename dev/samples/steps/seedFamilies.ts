import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {type SampleWorld} from '#dev/samples/SampleWorld';

/** Gives the sample parent's children a second guardian. */
export async function seedFamilies({stack, accounts, children}: SampleWorld): Promise<void> {
  const secondGuardian = await createAccount(stack, {role: 'parent', name: 'Owen Kessler', username: 'owenk', age: 43, zip: accounts.parent.zip});
  for (const child of children) await linkGuardian(stack, secondGuardian, child);
}
