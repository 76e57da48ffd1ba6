import {z} from 'zod';

/** A `Date` in handlers and an ISO 8601 string on the wire, in requests and in responses. */
export const instantSchema = z.codec(z.iso.datetime({offset: true}), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const idParamsSchema = z.object({id: z.uuid().toLowerCase()});

export const uploadedFileSchema = z.custom<Buffer>(Buffer.isBuffer, 'Choose a file').meta({type: 'string', format: 'binary'});

/** A paged route takes `cursor` in its query and returns the next one in `nextCursor`, which is null on the last page. */
export const createPageSchema = <Item extends z.ZodType>(item: Item): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

/** Parses the optional `cursor` query parameter into the sort key that `buildPage` encoded. */
export const createCursorSchema = <Key>(keySchema: z.ZodType<Key>): z.ZodType<Key | undefined, string | undefined> =>
  z.string().max(300).transform((cursor): unknown => cursor.split('|')).pipe(keySchema).optional();
