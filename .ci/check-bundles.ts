// Builds both release bundles and fails if one holds a module from dev/, test/ or bench/.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundles';
const environment = {...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = `--platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('npx', ['expo', 'export:embed', ...options.split(' ')], {
    env: environment,
    stdio: 'inherit',
  });

  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {sources: string[]};
  const modulePaths = sources.map(source => source.replace(process.cwd(), '').replace(/^\//, ''));
  // Guards against a change in the path format that would make the next check pass vacuously.
  if (!modulePaths.includes('src/App.tsx')) throw new Error(`${bundlePath} lacks src/App.tsx`);
  const toolingPaths = modulePaths.filter(path => /^(dev|test|bench)\//.test(path));
  if (toolingPaths.length > 0) throw new Error(`${bundlePath} includes ${toolingPaths.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, test/ or bench/`);
}
