import {emailSchema} from '@repside/contract/inputs/fields';
import {createPorts} from '#server/adapters/createPorts';
import {createContext} from '#server/assemble';
import {RequestError} from '#server/RequestError';
import {grantAdminRole} from '#server/services/DeskService/grantAdminRole';
import {parseSettings, SettingsError} from '#server/settings';

try {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new RequestError('invalid_input', 'Usage: npm run make-admin -- EMAIL');
  const settings = parseSettings(process.env);
  const context = createContext(settings, createPorts(settings));
  const name = await grantAdminRole(context, email).finally(() => context.pool.end());
  console.log(`${name} <${email}> is an admin.`);
} catch (error) {
  if (!(error instanceof SettingsError || error instanceof RequestError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
