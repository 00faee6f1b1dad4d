import type { NestInterceptor } from '@nestjs/common';
import { runOnEntryPath } from '../database/entry-path';

export const entryPathInterceptor: NestInterceptor = {
  intercept: (_context, next) => runOnEntryPath(() => next.handle()),
};
