import type { ImportPreview } from '@/services/api/generated';

type ImportField = ImportPreview['fields'][number];

export type ColumnMapping = ImportPreview['columnMapping'];

/** Maps `header` to `field`, or to nothing. A field that takes one column leaves its earlier one. */
export function assignColumn(
  columnMapping: ColumnMapping,
  header: string,
  field: ImportField | undefined,
): ColumnMapping {
  const exclusiveFieldName = field?.acceptsSeveralColumns ? undefined : field?.name;
  const otherEntries = Object.entries(columnMapping).filter(
    ([, fieldName]) => fieldName !== exclusiveFieldName,
  );
  return Object.fromEntries([...otherEntries, [header, field?.name ?? null]]);
}

/** Returns the first two numbers of a date such as `03/04/2027` as day and month, in both orders. */
export function listDateReadings(ambiguousDate: string) {
  const [first = '', second = ''] = (ambiguousDate.match(/\d+/g) ?? []).map((part) =>
    part.padStart(2, '0'),
  );
  return [
    { dateOrder: 'dayFirst', date: `2000-${second}-${first}` },
    { dateOrder: 'monthFirst', date: `2000-${first}-${second}` },
  ] as const;
}
