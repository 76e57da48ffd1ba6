import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {grantAdminRole} from '#server/services/DeskService/grantAdminRole';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();

const runCommand = (email) => promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/commands/makeAdmin.ts', email], {env: stack.context.settings});

test('the command opens the desk to an account, and is audited', async () => {
  const user = await createAccount(stack, {role: 'parent'});
  await runCommand(` ${user.email.toUpperCase()}`);
  expect((await stack.callApi(user, 'GET', '/desk/audit')).items).toMatchObject([{action: 'admin_granted', subjectName: user.name}]);
});

test('the command explains an unknown address', async () => {
  await expect(runCommand('nobody@example.com')).rejects.toMatchObject({code: 1, stderr: expect.stringContaining('No account uses nobody@example.com')});
});

test.each([{role: 'trainer'}, {role: 'athlete', age: 16}])('%j cannot become an admin', async (options) => {
  await expect(grantAdminRole(stack.context, (await createAccount(stack, options)).email)).rejects.toMatchObject({code: 'conflict'});
});

test('a guardian cannot become an admin', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  await createManagedChild(stack, parent, 'Riley Lindqvist', 10);
  await expect(grantAdminRole(stack.context, parent.email)).rejects.toMatchObject({code: 'conflict'});
});
