import { parseArgs } from 'node:util';
import { PLANS, emailSchema } from '@thyme-left/domain/account';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { grantSubscription, revokeSubscription } from '../handler/entitlementHandler.js';
import { systemClock } from '../systemClock.js';
import { runCommand, runWithDatabase } from './runCommand.js';

const DAYS_BY_PLAN = { monthly: 31, yearly: 366 };
const MAX_DAYS = 36_500;
const USAGE = `Usage: npm run subscription -- grant <email> [--plan ${PLANS.join('|')}] [--days <count>] [--trial]
       npm run subscription -- revoke <email>`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(['grant', 'revoke']), emailSchema]),
  plan: z.enum(PLANS).default('yearly'),
  days: z.coerce.number().int().positive().max(MAX_DAYS).optional(),
  trial: z.boolean().default(false),
});

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { plan: { type: 'string' }, days: { type: 'string' }, trial: { type: 'boolean' } },
  });
  const result = argumentsSchema.safeParse({ ...values, positionals }, { reportInput: true });
  if (!result.success) {
    const { path, input } = result.error.issues[0];
    throw new Error(`Invalid ${path[0]}: "${values[path[0]] ?? input ?? ''}"\n${USAGE}`);
  }
  const [action, email] = result.data.positionals;
  return { ...result.data, action, email };
}

async function runGrant(pool, { email, plan, days = DAYS_BY_PLAN[plan], trial }) {
  const expiresAt = addDays(systemClock.now(), days);
  await grantSubscription({ pool }, { email, plan, expiresAt, trialEndsAt: trial ? expiresAt : null });
  console.log(`${email} has Plus until ${expiresAt.toISOString()}.`);
}

async function runRevoke(pool, { email }) {
  if (!(await revokeSubscription({ pool }, email))) {
    throw new Error(`${email} has no subscription.`);
  }
  console.log(`Revoked the subscription of ${email}.`);
}

await runCommand(async () => {
  const options = readArguments();
  const runAction = options.action === 'grant' ? runGrant : runRevoke;
  await runWithDatabase((pool) => runAction(pool, options));
});
