/** The three ways to start a recipe. */
export const CREATE_ACTIONS = [
  { name: 'import', route: '/import', art: 'clapper', tileIndex: 0 },
  { name: 'describe', route: '/describe', art: 'speech', tileIndex: 1 },
  { name: 'ingredients', route: '/ingredients', art: 'carrot', tileIndex: 2 },
] as const;
