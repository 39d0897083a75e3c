/** The part of expo-sqlite's database that the repository uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
