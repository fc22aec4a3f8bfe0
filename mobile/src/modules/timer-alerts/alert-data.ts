import type { NotificationRequest } from 'expo-notifications';
import { z } from 'zod';

/** `endsAt` is stored because iOS reports a date trigger back as an interval without its start. */
const alertDataSchema = z.object({ url: z.string(), endsAt: z.number() });
export type AlertData = z.infer<typeof alertDataSchema>;

/** Returns undefined for a notification that is not a timer alert. */
export function readAlertData(request: NotificationRequest): AlertData | undefined {
  return alertDataSchema.safeParse(request.content.data).data;
}
