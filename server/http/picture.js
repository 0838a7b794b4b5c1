import { z } from 'zod';

/**
 * The response schema of a route that answers with a picture's bytes.
 * @param {string} type Its media type.
 */
export const pictureOf = (type) => ({
  200: { description: 'The picture.', content: { [type]: { schema: z.unknown() } } },
});
