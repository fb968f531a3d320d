// Runs the product's own code on files and prints one JSON line per input. Needs no database.
const KINDS = ['receipt', 'statement', 'books', 'question'];

const [kind = '', ...filePaths] = process.argv.slice(2);
if (!KINDS.includes(kind) || filePaths.length === 0) {
  console.error(`Usage: npm run -s inspect -- ${KINDS.join('|')} FILE...`);
  process.exit(2);
}

const {inspectFiles} = (await import(`./${kind}.ts`)) as {
  inspectFiles: (filePaths: string[]) => AsyncIterable<object>;
};
for await (const result of inspectFiles(filePaths)) console.log(JSON.stringify(result));

export {};
