export function buildEventBatch(events = [{ name: 'app_opened' }]) {
  const occurredAt = new Date().toISOString();
  return {
    platform: 'ios',
    appVersion: '1.0.0',
    events: events.map((event) => ({ occurredAt, ...event })),
  };
}
