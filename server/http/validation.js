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
 * @type {FastifySchemaCompiler<unknown>}
 */
export const validateAllButBody = ({ schema, ...route }) =>
  route.httpPart === 'body'
    ? () => true
    : validatorCompiler({ ...route, schema: /** @type {z.ZodType} */ (schema) });
