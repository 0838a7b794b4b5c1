/** @import { z } from 'zod' */

/** Input that a rule refuses. `fields` maps each field's name to the reason. */
export class ValidationError extends Error {
  /** @param {Record<string, string>} fields */
  constructor(fields) {
    super(
      Object.entries(fields)
        .map(([name, reason]) => (name ? `${name}: ${reason}` : reason))
        .join(' '),
    );
    this.name = 'ValidationError';
    this.fields = fields;
  }
}

const MOST_FIELDS_NAMED = 20;

/**
 * The first reason for each field. A fault inside a list is reported on the list.
 * @param {readonly z.core.$ZodIssue[]} issues
 */
export function fieldsOf(issues) {
  /** @type {Map<string, string>} */
  const fields = new Map();
  for (const { path, message } of issues) {
    const name = String(path[0] ?? '');
    if (!fields.has(name) && fields.size < MOST_FIELDS_NAMED) fields.set(name, message);
  }
  return Object.fromEntries(fields);
}

/**
 * @template {z.ZodType} Schema
 * @param {Schema} schema
 * @param {unknown} input
 * @returns {z.output<Schema>}
 * @throws {ValidationError}
 */
export function validate(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ValidationError(fieldsOf(result.error.issues));
  return result.data;
}
