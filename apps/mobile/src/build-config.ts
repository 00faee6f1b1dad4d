import Constants from 'expo-constants';
import * as z from 'zod';

const buildConfigSchema = z.object({
  apiUrl: z.string().optional(),
  bugsnagApiKey: z.string().optional(),
  mapboxToken: z.string().optional(),
});

/** Returns the values that app.config.ts put into `extra`. */
export function readBuildConfig(): z.infer<typeof buildConfigSchema> {
  return buildConfigSchema.parse(Constants.expoConfig?.extra);
}
