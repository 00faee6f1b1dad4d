import * as z from 'zod';
import { createPageSchema } from './common';

export const buildingPageSchema = createPageSchema(z.string().describe('A building’s name.'));
