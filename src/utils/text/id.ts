import { customAlphabet } from 'nanoid/non-secure';
import { z } from 'zod/v3';

/** An id is safe to use in a storage key and in a file name. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
