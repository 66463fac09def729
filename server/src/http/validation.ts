import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Validates each `@Body`, `@Query` and `@Param` schema. The error names the parameters. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const problems = issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(({ path = [], message }) => `${path.map(String).join('.') || 'body'}: ${message}`);
      return new ApiError('invalid_input', problems.join('; '));
    },
  });
}
