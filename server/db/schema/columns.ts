import {type PgTimestampBuilderInitial, timestamp} from 'drizzle-orm/pg-core';

export const timestamptz = (): PgTimestampBuilderInitial<''> => timestamp({withTimezone: true});
