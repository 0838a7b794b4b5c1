import { z } from 'zod';
import { uuid } from '#core/fields.js';

/** The parameters of a path with `:id`. */
export const byId = z.object({ id: uuid });

/** The response of a route that has nothing to say but that it worked. */
export const done = { 200: z.object({}) };
