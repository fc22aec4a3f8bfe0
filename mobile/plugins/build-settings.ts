import { z } from 'zod';

/** What both stores accept: iOS allows no underscore, and Android no hyphen. */
const BUNDLE_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;

const environmentSchema = z.object({
  APP_BUNDLE_ID: z
    .string()
    .regex(BUNDLE_ID_PATTERN, 'Expected dot-separated letters and digits, as in com.example.app')
    .default('app.tamarindo.recipes'),
  APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  ANDROID_APP_ACTIONS: z.stringbool().default(true),
});

export interface BuildSettings {
  bundleId: string;
  buildNumber: number;
  hasAppActions: boolean;
}

/** An empty variable counts as unset. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return {
    bundleId: result.data.APP_BUNDLE_ID,
    buildNumber: result.data.APP_BUILD_NUMBER,
    hasAppActions: result.data.ANDROID_APP_ACTIONS,
  };
}
