export interface QueryData<Data> {
  /** The latest response, which may belong to the query's previous argument. */
  data?: Data;
  currentData?: Data;
  error?: unknown;
}

/** The previous argument's data stays while the current one loads, but not once its request has failed. */
export function getDisplayedData<Data>({ data, currentData, error }: QueryData<Data>): Data | undefined {
  return error ? currentData : data;
}
