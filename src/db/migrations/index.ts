import { INITIAL_SCHEMA } from './001-initialSchema';
import { FORMAT_2 } from './002-format2';

/** A list of SQL statements. */
export type Migration = string[];

/** The migration at index n produces `user_version` n + 1. A released migration never changes. */
export const MIGRATIONS: Migration[] = [INITIAL_SCHEMA, FORMAT_2];
