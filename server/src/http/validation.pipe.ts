import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

/**
 * Parses each `@Body`, `@Query` and `@Param` with its Zod schema. The error names the parameters.
 * Nest's own pipe also walks every value for prototype keys, which Fastify has already refused.
 */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    if (!schema) return value;
    const result = (schema as z.ZodType).safeParse(value);
    if (result.success) return result.data;

    const problems = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => `${path.map(String).join('.') || 'body'}: ${message}`);
    throw new ApiError('invalid_input', problems.join('; '));
  }
}
