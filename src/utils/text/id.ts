import { customAlphabet } from 'nanoid/non-secure';
import * as v from 'valibot';

/** An id is safe to use in a storage key and in a file name. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
