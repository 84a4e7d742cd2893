import type { Response } from 'express';
import { sendPage } from '../pages/send-page.js';
import { MAX_MESSAGE_LENGTH, type SubmissionInput } from './submission.schemas.js';

interface FormPage {
  organisationName?: string;
  input?: SubmissionInput;
  fieldErrors?: Partial<Record<keyof SubmissionInput, string[]>>;
  /** Why the submission was not saved, shown above the fields. */
  notice?: string;
}

const FIELDS = [
  { name: 'contactName', label: 'Your name', autocomplete: 'name', isRequired: true },
  { name: 'email', label: 'E-mail', type: 'email', autocomplete: 'email' },
  {
    name: 'phone',
    label: 'Phone',
    type: 'tel',
    autocomplete: 'tel',
    hint: 'An e-mail address or a phone number is enough.',
  },
  { name: 'eventType', label: 'Type of event', hint: 'Wedding, birthday, company party…' },
  { name: 'wishedDate', label: 'Date', type: 'date', hint: "Leave it empty if it isn't set yet." },
  {
    name: 'message',
    label: 'Message',
    type: 'textarea',
    maxLength: MAX_MESSAGE_LENGTH,
    hint: 'The venue, the guests, the music you love.',
  },
] as const;

export function sendFormPage(response: Response, statusCode: number, page: FormPage): void {
  const { organisationName, input, fieldErrors, notice } = page;
  const fields = FIELDS.map((field) => ({
    ...field,
    value: input?.[field.name],
    error: fieldErrors?.[field.name]?.[0],
  }));
  sendPage(response, statusCode, 'request-form', { organisationName, notice, fields });
}
