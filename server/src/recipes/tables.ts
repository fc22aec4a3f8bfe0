import {
  type Cover,
  DIFFICULTIES,
  type Evidence,
  MESSAGE_ROLES,
  NUTRITION_SOURCES,
  RECIPE_ORIGINS,
  RECIPE_STATUSES,
  type StepIngredient,
  type Wishes,
} from '@tamarindo/core';
import { relations } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { ownerColumn } from '../accounts/tables.ts';

export const recipes = pgTable(
  'recipes',
  {
    id: uuid().primaryKey(),
    ...ownerColumn,
    title: text().notNull(),
    description: text().notNull(),
    imageUrl: text(),
    cover: jsonb().$type<Cover>().notNull(),
    origin: text({ enum: RECIPE_ORIGINS }).notNull(),
    status: text({ enum: RECIPE_STATUSES }).notNull(),
    sourceUrl: text(),
    creatorHandle: text(),
    /** Not a foreign key: a draft can sync before its original, and can outlive it. */
    originalId: uuid(),
    originalVersion: integer(),
    draftVersion: integer().notNull(),
    servings: integer().notNull(),
    prepMin: integer().notNull(),
    cookMin: integer().notNull(),
    difficulty: text({ enum: DIFFICULTIES }).notNull(),
    language: text().notNull(),
    wishes: jsonb().$type<Wishes>().notNull(),
    /** Every picture that the recipe shows, for the clean-up of unused ones. */
    pictureIds: uuid().array().notNull(),
    /** The size of the whole recipe as JSON, which bounds a page of changes. */
    sizeBytes: integer().notNull().default(0),
    changeNumber: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.ownerId, table.changeNumber), index().on(table.originalId)],
);

/** The key includes `recipeId` because a draft shares row ids with the recipe that it edits. */
const childColumns = {
  recipeId: uuid()
    .notNull()
    .references(() => recipes.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  position: integer().notNull(),
};

export const ingredients = pgTable(
  'ingredients',
  {
    ...childColumns,
    name: text().notNull(),
    quantity: doublePrecision(),
    unit: text(),
    note: text(),
    group: text('group_name'),
    food: text(),
    grams: doublePrecision(),
    evidence: jsonb().$type<Evidence>(),
    toBuy: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recipeId, table.id] })],
);

export const steps = pgTable(
  'steps',
  {
    ...childColumns,
    text: text().notNull(),
    durationSec: integer(),
    label: text(),
    imageUrl: text(),
    ingredients: jsonb().$type<StepIngredient[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recipeId, table.id] })],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...childColumns,
    role: text({ enum: MESSAGE_ROLES }).notNull(),
    text: text().notNull(),
    draftVersion: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.recipeId, table.id] })],
);

/** Per serving. */
export const nutrition = pgTable('nutrition', {
  recipeId: uuid()
    .primaryKey()
    .references(() => recipes.id, { onDelete: 'cascade' }),
  kcal: doublePrecision().notNull(),
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
  source: text({ enum: NUTRITION_SOURCES }).notNull(),
  estimated: boolean().notNull(),
});

/** Kept for good, so that an older write from a phone cannot restore a deleted recipe. */
export const recipeTombstones = pgTable(
  'recipe_tombstones',
  {
    ...ownerColumn,
    id: uuid().notNull(),
    deletedAt: timestamp({ withTimezone: true }).notNull(),
    changeNumber: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.changeNumber),
  ],
);

export const recipeRelations = relations(recipes, ({ many, one }) => ({
  ingredients: many(ingredients),
  steps: many(steps),
  messages: many(chatMessages),
  nutrition: one(nutrition),
}));

export const ingredientRelations = relations(ingredients, ({ one }) => ({
  recipe: one(recipes, { fields: [ingredients.recipeId], references: [recipes.id] }),
}));

export const stepRelations = relations(steps, ({ one }) => ({
  recipe: one(recipes, { fields: [steps.recipeId], references: [recipes.id] }),
}));

export const chatMessageRelations = relations(chatMessages, ({ one }) => ({
  recipe: one(recipes, { fields: [chatMessages.recipeId], references: [recipes.id] }),
}));

export const nutritionRelations = relations(nutrition, ({ one }) => ({
  recipe: one(recipes, { fields: [nutrition.recipeId], references: [recipes.id] }),
}));
