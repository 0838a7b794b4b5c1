import { fieldsOf, ValidationError } from '#core/validation.js';

/** @import { FastifySchemaCompiler } from 'fastify' */
/** @import { z } from 'zod' */

/**
 * A request with no body is read as one with no fields.
 * @type {FastifySchemaCompiler<z.ZodType>}
 */
export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: new ValidationError(fieldsOf(error.issues)) } : { value: data };
  };

/**
 * For a route whose service checks the body itself, so that its schema only documents it.
 * @type {FastifySchemaCompiler<z.ZodType>}
 */
export const validateAllButBody = (route) =>
  route.httpPart === 'body' ? () => true : validatorCompiler(route);
