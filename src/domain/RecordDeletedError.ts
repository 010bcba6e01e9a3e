/** A write was refused because its record, or the record's athlete, has been deleted. */
export class RecordDeletedError extends Error {
  override readonly name = 'RecordDeletedError';

  constructor(entity: string) {
    super(`Cannot write the ${entity}: the record or its athlete is deleted.`);
  }
}
