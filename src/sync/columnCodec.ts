/** Dictionary encoding: each distinct value is stored once, and each row holds an index into them. */
export interface DictionaryColumn<Value> {
  values: Value[];
  indexes: number[];
}

export function encodeColumn<Value>(rowValues: readonly Value[]): DictionaryColumn<Value> {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  const indexes = rowValues.map(value => {
    const json = JSON.stringify(value);
    const index = indexesByJson.get(json) ?? values.push(value) - 1;
    indexesByJson.set(json, index);
    return index;
  });
  return {values, indexes};
}

/** Rows with equal values share one instance, which must therefore never be mutated. */
export function getColumnValue<Value>(column: DictionaryColumn<Value>, rowIndex: number): Value {
  return column.values[column.indexes[rowIndex] as number] as Value;
}
