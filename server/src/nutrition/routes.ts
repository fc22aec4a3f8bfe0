import { nutritionRequestSchema, nutritionResponseSchema } from '@tamarindo/core';

import type { Router } from '../http/router.ts';
import { calculateNutrition } from './index.ts';

export function registerNutritionRoutes(router: Router): void {
  router.post(
    '/nutrition',
    {
      schema: {
        summary: 'Calculate nutrition per serving from the food table',
        body: nutritionRequestSchema,
        response: { 200: nutritionResponseSchema },
      },
    },
    async ({ body }) => ({ nutrition: calculateNutrition(body) }),
  );
}
