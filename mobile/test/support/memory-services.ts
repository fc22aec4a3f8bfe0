export function createMemoryAlerts() {
  const alerts = new Map();
  return {
    alerts,
    schedule: jest.fn(async (id, endsAt) => void alerts.set(id, { id, endsAt })),
    cancel: async (id) => void alerts.delete(id),
    listPending: async () => [...alerts.values()],
    setChannelName: async () => {},
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    canScheduleExactly: jest.fn(async () => true),
  };
}

export function createMemorySearchIndex() {
  const entries = new Map();
  return {
    upsert: jest.fn(async (newEntries) =>
      newEntries.forEach((entry) => entries.set(entry.recipeId, entry)),
    ),
    remove: async (recipeIds) => recipeIds.forEach((recipeId) => entries.delete(recipeId)),
    list: async () => [...entries.values()],
  };
}

export function createMemoryServices() {
  return {
    timerAlerts: createMemoryAlerts(),
    searchIndex: createMemorySearchIndex(),
    incomingLinks: { subscribe: () => () => {} },
    pictureFiles: {
      findUri: async (id) => `file:///${id}`,
      download: jest.fn(),
      listIds: async () => [],
      remove: async () => {},
    },
    shareSheet: { shareText: jest.fn(), shareFile: jest.fn() },
    systemSettings: { openNotificationSettings: jest.fn(), openExactAlarmSettings: jest.fn() },
    tokenVault: { read: async () => 'stored-token', write: jest.fn(), clear: jest.fn() },
  };
}
