export default function executeTask({name, input}) {
  if (name === 'crash') process.exit(1);
  return {result: input};
}
