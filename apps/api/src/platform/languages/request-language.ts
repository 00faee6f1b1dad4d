import { findLocale, SOURCE_LOCALE } from '@foyer/contracts/locales';
import type { I18n } from '@lingui/core';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import { getI18n } from './catalogs';

export function getRequestI18n(request: Request): I18n {
  return getI18n(findLocale(request.acceptsLanguages()) ?? SOURCE_LOCALE);
}

/** undefined unless Accept-Language names a supported language. */
export const RequestLocale = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  findLocale(context.switchToHttp().getRequest<Request>().acceptsLanguages()),
);

/** The I18n of the request's Accept-Language header. */
export const RequestI18n = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  getRequestI18n(context.switchToHttp().getRequest<Request>()),
);
