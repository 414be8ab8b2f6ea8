import * as v from 'valibot';

export const localDateSchema = v.pipe(v.string(), v.isoDate());
export const localTimeSchema = v.pipe(v.string(), v.isoTime());

/** The output of `Date.prototype.toISOString`. Such strings sort by time. */
export const TIMESTAMP_REGEX = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
export const timestampSchema = v.pipe(v.string(), v.regex(TIMESTAMP_REGEX));
