export function putRecipe(client, recipe, overrides = {}) {
  return client.put(`/recipes/${recipe.id}`, { ...recipe, ...overrides });
}

export function deleteRecipe(client, { id }, deletedAt) {
  return client.delete(`/recipes/${id}?deletedAt=${deletedAt}`);
}

/** Pulls until `more` is false. Returns the changes of all `pages`, and the last `cursor`. */
export async function pullChanges(client, since = '') {
  const pages = [];
  do {
    pages.push((await client.get(`/recipes?since=${pages.at(-1)?.cursor ?? since}`)).body);
  } while (pages.at(-1).more);
  return {
    pages,
    recipes: pages.flatMap((page) => page.recipes),
    deleted: pages.flatMap((page) => page.deleted),
    cursor: pages.at(-1).cursor,
  };
}
