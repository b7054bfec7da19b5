import type { ZodType } from 'zod';

/** Reads the fields of one stored document. An invalid record is skipped and collected. */
export interface RecordReader {
  /** Undefined when the field is absent or invalid. */
  readValue<Value>(
    fieldName: string,
    schema: ZodType<Value>,
  ): Value | undefined;
  readList<Item>(fieldName: string, schema: ZodType<Item>): Item[];
  getInvalidRecords(): unknown[];
}

export function createRecordReader(
  fields: Record<string, unknown>,
): RecordReader {
  const invalidRecords: unknown[] = [];

  function parseRecord<Value>(
    record: unknown,
    schema: ZodType<Value>,
  ): Value[] {
    const result = schema.safeParse(record);
    if (!result.success) {
      invalidRecords.push(record);
      return [];
    }
    return [result.data];
  }

  return {
    readValue: (fieldName, schema) =>
      fieldName in fields
        ? parseRecord(fields[fieldName], schema)[0]
        : undefined,
    readList: (fieldName, schema) => {
      const records = fields[fieldName] ?? [];
      if (!Array.isArray(records)) {
        invalidRecords.push(records);
        return [];
      }
      return records.flatMap(record => parseRecord(record, schema));
    },
    getInvalidRecords: () => invalidRecords,
  };
}
