import { idSchema } from '@foyer/contracts/common';
import { Param, type PipeTransform } from '@nestjs/common';
import { createNotFoundError } from '../errors/api-error';

const idPipe: PipeTransform<unknown, string> = {
  transform(value: unknown): string {
    const result = idSchema.safeParse(value);
    if (!result.success) throw createNotFoundError('address');
    return result.data;
  },
};

/** A UUID path parameter. Any other value gives 404. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, idPipe);
}
