import * as z from 'zod';

export const storeLinksSchema = z
  .object({ appStoreUrl: z.string().nullable(), playStoreUrl: z.string().nullable() })
  .meta({ id: 'StoreLinks' });
export type StoreLinks = z.infer<typeof storeLinksSchema>;
