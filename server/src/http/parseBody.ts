import type { z } from 'zod';

import { ApiError } from '../apiError';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Returns the validated body, or throws an `invalidRequest` error that names the invalid fields. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new ApiError('invalidRequest', descriptions.slice(0, MAX_REPORTED_ISSUE_COUNT).join('; '));
}
