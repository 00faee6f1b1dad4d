import * as z from 'zod';

type RouteHandler = (...args: unknown[]) => unknown;

/**
 * Replaces a handler's result with the output of `schema`, which holds no undeclared field. A Nest
 * interceptor would do the same at the cost of an RxJS pipeline per request.
 */
export function ParseResponse(schema: z.ZodType): MethodDecorator {
  return (_target, _methodName, descriptor: PropertyDescriptor) => {
    const handler: RouteHandler = descriptor.value;
    let compiledSchema: z.ZodType | undefined;

    async function handleRequest(this: unknown, ...args: unknown[]): Promise<unknown> {
      compiledSchema ??= z.compile(schema);
      return compiledSchema.parse(await handler.apply(this, args));
    }

    // Nest and its OpenAPI generator read a route's name and metadata from the function.
    Object.defineProperty(handleRequest, 'name', { value: handler.name });
    for (const key of Reflect.getMetadataKeys(handler)) {
      Reflect.defineMetadata(key, Reflect.getMetadata(key, handler), handleRequest);
    }
    descriptor.value = handleRequest;
  };
}
