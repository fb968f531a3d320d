/** Dictionary encoding: each distinct value is stored once, and each row holds an index into them. */
export interface DictionaryColumn<Value> {
  values: Value[];
  /** One character for each row, counting from "0". A string parses faster than an array. */
  indexes: string;
}

const FIRST_INDEX_CHAR_CODE = '0'.charCodeAt(0);

export function encodeColumn<Value>(rowValues: readonly Value[]): DictionaryColumn<Value> {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  const characters = rowValues.map(value => {
    const json = JSON.stringify(value);
    const index = indexesByJson.get(json) ?? values.push(value) - 1;
    indexesByJson.set(json, index);
    return String.fromCharCode(FIRST_INDEX_CHAR_CODE + index);
  });
  return {values, indexes: characters.join('')};
}

/** Rows with equal values share one instance, which must therefore never be mutated. */
export function getColumnValue<Value>(column: DictionaryColumn<Value>, rowIndex: number): Value {
  return column.values[column.indexes.charCodeAt(rowIndex) - FIRST_INDEX_CHAR_CODE] as Value;
}
