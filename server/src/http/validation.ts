import type { z } from 'zod';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

interface ValidationIssue {
  readonly message: string;
  readonly path?: readonly (PropertyKey | { readonly key: PropertyKey })[] | undefined;
}

function getPathKeys(issue: ValidationIssue): string[] {
  return (issue.path ?? []).map((segment) =>
    String(typeof segment === 'object' ? segment.key : segment),
  );
}

/** Converts `depositAmount` to `Deposit amount`, and `clientId` to `Client`. */
export function formatFieldLabel(fieldName: string): string {
  const words = fieldName.replace(/Id$/, '').replace(/[A-Z]/g, (letter) => ` ${letter}`);
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

function formatUserMessage(issue: ValidationIssue): string {
  const fieldName = getPathKeys(issue).at(-1);
  return fieldName ? `${formatFieldLabel(fieldName)}: ${issue.message}` : issue.message;
}

export function createValidationError(issues: readonly ValidationIssue[]): ApiError {
  const reportedIssues = issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  return new ApiError({
    statusCode: 400,
    code: 'INVALID_INPUT',
    message: reportedIssues.map(formatUserMessage).join('\n'),
    details: reportedIssues
      .map((issue) => `${getPathKeys(issue).join('.') || 'input'}: ${issue.message}`)
      .join('; '),
  });
}

/** Parses `input`, or throws a 400 that names the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error.issues);
  return result.data;
}
