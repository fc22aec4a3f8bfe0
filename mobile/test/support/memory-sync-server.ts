/** The three sync routes in memory, with the server's conflict rule. */
export function createMemorySyncServer() {
  const records = new Map();
  let lastChangeNumber = 0;

  function writeIfLater(id, recipe, changedAt) {
    if (!records.has(id) || records.get(id).changedAt < changedAt) {
      lastChangeNumber += 1;
      records.set(id, { id, recipe, changedAt, changeNumber: lastChangeNumber });
    }
    return records.get(id).recipe;
  }

  return {
    findRecipe: (id) => records.get(id)?.recipe ?? null,
    putRecipe: jest.fn(async (recipe) => writeIfLater(recipe.id, recipe, recipe.updatedAt)),
    deleteRecipe: jest.fn(async (id, { changedAt }) => writeIfLater(id, null, changedAt)),
    /** One change a page, so that every pull exercises paging. */
    async fetchChanges(cursor) {
      const [record, nextRecord] = [...records.values()]
        .filter(({ changeNumber }) => changeNumber > Number(cursor))
        .sort((left, right) => left.changeNumber - right.changeNumber);
      return {
        recipes: record?.recipe ? [record.recipe] : [],
        deleted: record && !record.recipe ? [{ id: record.id, deletedAt: record.changedAt }] : [],
        cursor: String(record?.changeNumber ?? lastChangeNumber),
        more: nextRecord !== undefined,
      };
    },
  };
}
