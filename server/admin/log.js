import { z } from 'zod';
import { scale } from '#core/fields.js';
import { validate } from '#core/validation.js';
import { staffAction } from './staff.js';

const options = z.object({ limit: z.string().transform(Number).pipe(scale(1, 100_000)) });

/** @param {import('commander').Command} admin */
export function logCommand(admin) {
  admin
    .command('log')
    .description('list what staff have done, newest first')
    .option('--limit <count>', 'how many actions to show', '50')
    .action(
      staffAction(async (staff, /** @type {unknown} */ given) => {
        staff.list(await staff.latestActions(validate(options, given).limit));
      }),
    );
}
