import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';

export const API_PREFIX = '/api/v1';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const baseDocument = new DocumentBuilder()
    .setTitle('Foyer API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .build();
  return SwaggerModule.createDocument(app, baseDocument);
}
