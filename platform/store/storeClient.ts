import * as v from 'valibot';

import { withDeadline } from './deadline';
import type { Dialect, StoreRecord } from './dialect';
import { type NativeStore, PRODUCT_ID, STORE_EVENT } from './nativeStore';
import { parseReply, type Reply } from './reply';

/** Holds only the records of our product. */
export type RecordsReply = Reply<{ records: StoreRecord[] }>;

/** The native module with its replies parsed. Each call connects first, and none rejects. */
export interface StoreClient {
  getProduct(): Promise<Reply<v.InferOutput<typeof PriceSchema>>>;
  getRecords(): Promise<RecordsReply>;
  finish(key: string): Promise<Reply>;
  purchase(): Promise<RecordsReply>;
  sync(): Promise<Reply>;
  listen(onEvent: (event: RecordsReply) => void): () => void;
}

const NoFieldsSchema = v.object({});
const PriceSchema = v.object({ price: v.nullish(v.string()) });
const TIMED_OUT = { status: 'unreachable' } as const;

export function createStoreClient(native: NativeStore | null, dialect: Dialect): StoreClient {
  const OwnRecordsSchema = v.pipe(
    v.array(dialect.RecordSchema),
    v.filterItems(({ productIds }) => productIds.includes(PRODUCT_ID)),
  );
  const RecordsSchema = v.object({ records: OwnRecordsSchema });
  const PurchaseSchema = v.object({ records: v.optional(OwnRecordsSchema, []) });
  let connecting: Promise<Reply> | null = null;

  async function send<Fields>(
    request: (store: NativeStore) => Promise<unknown>,
    FieldsSchema: v.GenericSchema<unknown, Fields>,
  ): Promise<Reply<Fields>> {
    if (native === null) return { status: 'failed' };
    try {
      return parseReply(await request(native), dialect.codes, FieldsSchema);
    } catch {
      return { status: 'failed' };
    }
  }

  // Play refuses a second attempt to connect while the first is in flight.
  function connect(): Promise<Reply> {
    connecting ??= withDeadline(
      send((store) => store.connect(), NoFieldsSchema),
      TIMED_OUT,
    ).finally(() => {
      connecting = null;
    });
    return connecting;
  }

  const call: typeof send = async (request, FieldsSchema) => {
    const connection = await connect();
    return connection.status === 'ok' ? send(request, FieldsSchema) : connection;
  };

  const callInTime: typeof send = (request, FieldsSchema) =>
    withDeadline(call(request, FieldsSchema), TIMED_OUT);

  return {
    getProduct: () => callInTime((store) => store.getProduct(PRODUCT_ID), PriceSchema),
    getRecords: () => callInTime((store) => store.getRecords(PRODUCT_ID), RecordsSchema),
    finish: (key) => callInTime((store) => store.finish(key), NoFieldsSchema),
    // These two wait for a person, at the payment sheet or the sign-in, so they have no deadline.
    purchase: () => call((store) => store.purchase(PRODUCT_ID), PurchaseSchema),
    sync: () => call((store) => store.sync(), NoFieldsSchema),
    listen(onEvent) {
      const subscription = native?.addListener(STORE_EVENT, (payload) =>
        onEvent(parseReply(payload, dialect.codes, RecordsSchema)),
      );
      return () => subscription?.remove();
    },
  };
}
