import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and drops its undeclared keys. The type provider's serializer does so with `z.encode`, which
 * Zod cannot compile. The contract has no codec, so parsing gives the same result.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
};
