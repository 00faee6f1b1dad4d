import { Controller, Get, HttpStatus } from '@nestjs/common';
import type { OpenAPIObject } from '@nestjs/swagger';
import { Endpoint } from '../http/endpoint.decorator';

@Controller('openapi.json')
export class OpenApiController {
  private createDocument: (() => OpenAPIObject) | undefined;
  private document: OpenAPIObject | undefined;

  /** The document describes the whole application, which exists only after its controllers do. */
  setDocumentFactory(createDocument: () => OpenAPIObject): void {
    this.createDocument = createDocument;
  }

  @Get()
  @Endpoint({ principal: 'public', summary: 'Get this OpenAPI document', status: HttpStatus.OK })
  getDocument(): OpenAPIObject | undefined {
    this.document ??= this.createDocument?.();
    return this.document;
  }
}
