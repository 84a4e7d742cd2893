import { z } from 'zod';
import type { Region } from '@/utils/formatter';
import { parseAmountInput } from './amount-input';

// Form schemas wrap the generated API schemas (`zod.gen.ts`), so each limit is declared once.

function describeIssue(issue: z.core.$ZodIssue, messages: FieldMessages): string {
  if (issue.code === 'too_big')
    return `Use ${issue.maximum.toLocaleString('en')} characters or fewer.`;
  if (issue.code === 'too_small' && issue.minimum !== 1)
    return `Use at least ${issue.minimum} characters.`;
  return messages.invalid ?? 'Check this value.';
}

interface FieldMessages {
  /** Makes the field required, and is shown when it is empty. */
  required?: string;
  /** Shown when the text has the wrong format. */
  invalid?: string;
}

export const EMAIL_MESSAGES: FieldMessages = { invalid: 'Enter an address like name@example.com.' };

/** Trims the text and checks it against an API field. Empty text is null where the API allows it. */
export function createTextField<Output>(
  apiSchema: z.ZodType<Output>,
  messages: FieldMessages = {},
) {
  return z.string().transform((text, context) => {
    const trimmedText = text.replaceAll('\0', '').trim();
    const isNull = trimmedText === '' && apiSchema.safeParse(null).success;
    const result = apiSchema.safeParse(isNull ? null : trimmedText);
    const [issue] = result.error?.issues ?? [];

    if (trimmedText === '' && messages.required) context.addIssue(messages.required);
    else if (issue) context.addIssue(describeIssue(issue, messages));
    return result.success ? result.data : z.NEVER;
  });
}

/** Checks the text exactly as typed, as a password requires. */
export function createUntrimmedTextField(apiSchema: z.ZodString) {
  return z.string().superRefine((text, context) => {
    const [issue] = apiSchema.safeParse(text).error?.issues ?? [];
    if (issue) context.addIssue(describeIssue(issue, {}));
  });
}

/** Converts typed text to an API amount. */
export function createAmountField(region: Region) {
  return z.string().transform((text, context) => {
    const result = parseAmountInput(text, region);
    if ('amount' in result) return result.amount;
    context.addIssue(result.errorMessage);
    return z.NEVER;
  });
}
