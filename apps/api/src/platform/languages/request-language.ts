import { findLocale, type Locale, SOURCE_LOCALE } from '@foyer/contracts/locales';
import type { I18n } from '@lingui/core';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { getI18n } from './catalogs';

function findRequestLocale(request: FastifyRequest): Locale | undefined {
  return findLocale(new Negotiator(request).languages());
}

export function getRequestI18n(request: FastifyRequest): I18n {
  return getI18n(findRequestLocale(request) ?? SOURCE_LOCALE);
}

/** undefined unless Accept-Language names a supported language. */
export const RequestLocale = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  findRequestLocale(context.switchToHttp().getRequest()),
);

/** The I18n of the request's Accept-Language header. */
export const RequestI18n = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  getRequestI18n(context.switchToHttp().getRequest()),
);
