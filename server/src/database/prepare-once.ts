import type { Database } from './database.ts';

/** Caches a prepared statement for each database, because building a query costs more than running it. */
export function prepareOnce<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statementByDatabase = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statementByDatabase.get(database) ?? prepareStatement(database);
    statementByDatabase.set(database, statement);
    return statement;
  };
}
