import * as v from 'valibot';

import type { StoreFailure } from '../../src/services/purchases';
import type { Dialect, Setback } from './dialect';

export type Reply<Fields = object> = ({ status: 'ok' } & Fields) | { status: Setback };

const CodedSchema = v.object({ code: v.unknown() });

/** An unlisted code is a failure, and so is a success that lacks its fields. */
export function parseReply<Fields>(
  payload: unknown,
  codes: Dialect['codes'],
  FieldsSchema: v.GenericSchema<unknown, Fields>,
): Reply<Fields> {
  const status = v.is(CodedSchema, payload) ? codes.get(payload.code) : undefined;
  if (status !== 'ok') return { status: status ?? 'failed' };
  const fields = v.safeParse(FieldsSchema, payload);
  return fields.success ? { status, ...fields.output } : { status: 'failed' };
}

/** For calls to which the answers of a purchase make no sense. */
export function asFailure(setback: Setback): StoreFailure {
  const misplaced = setback === 'cancelled' || setback === 'pending' || setback === 'already-owned';
  return misplaced ? 'failed' : setback;
}
