import { randomUUID } from 'node:crypto';

import { createRecipeApi } from '@/entities/recipe/api/recipe-api';
import { RecipeRepository } from '@/entities/recipe/store/recipe-repository';
import { syncRecipes } from '@/features/sync/recipe-sync';
import { createApiClient } from '@/shared/api/api-client';
import { AppError, hasErrorCode } from '@/shared/api/app-error';
import { createServerClock } from '@/shared/api/server-clock';

import { createMemoryStorage } from '../../mobile/test/support/memory-storage.ts';

/** The app's real repository, clock, API client and sync, on a network that a test can break. */
export class SimulatedPhone {
  storage = createMemoryStorage();
  /** One of "up", "offline" and "losingReplies". */
  network = 'up';

  /** `onWrite` is told each write that reaches the server, as `{ id, changedAt, title }`; a delete has a null title. */
  constructor({ baseUrl, token, clockErrorMs, onWrite }) {
    Object.assign(this, { baseUrl, token, clockErrorMs, onWrite });
  }

  async restart() {
    const clock = createServerClock(() => Date.now() + this.clockErrorMs);
    const client = createApiClient({
      baseUrl: this.baseUrl,
      getToken: () => this.token,
      getTimeZone: () => 'UTC',
      onServerTime: clock.correct,
      onSessionExpired: () => {},
    });
    this.api = createRecipeApi({
      sendRequest: (...request) => this.sendRequest(client, ...request),
    });
    this.repository = new RecipeRepository(clock.getTime);
    await Promise.all([clock.open(this.storage), this.repository.open(this.storage)]);
  }

  async sendRequest(client, path, schema, config) {
    if (this.network === 'offline') throw new AppError('network');
    const { method, data, params } = config;
    if (method) {
      this.onWrite({
        id: path.split('/').at(-1),
        changedAt: data?.updatedAt ?? params.deletedAt,
        title: data?.title ?? null,
      });
    }

    const response = client.sendRequest(path, schema, { ...config, proxy: false });
    if (this.network === 'up') return response;
    await response.catch(() => {});
    throw new AppError('network');
  }

  async sync() {
    try {
      await syncRecipes({
        repository: this.repository,
        api: this.api,
        generateId: randomUUID,
        onConflict: () => {},
      });
    } catch (error) {
      if (this.network === 'up' || !hasErrorCode(error, 'network')) throw error;
    }
  }

  listRecipes() {
    return [...this.repository.store.getState().entries.values()].flatMap(
      ({ recipe }) => recipe ?? [],
    );
  }
}
