// Writes the data of the Licences screen. Run it after changing the app's dependencies.
import {foldText} from '@aotoji/books/text';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {format, resolveConfig} from 'prettier';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'src/features/settings/data/licenses.generated.json');
/** Dependencies of React Native, Expo and NativeWind that run only on the build machine. */
const BUILD_TOOL =
  /^(@expo\/|@types\/|@babel\/(?!runtime)|@react-native\/(codegen|community|gradle)|babel-|metro|@?jest|comment-json|type-fest|hermes-compiler|lightningcss|expo-modules-autolinking|yargs|commander|tinyglobby|react-devtools)/;
const COPYRIGHT_LINE = /^\s*(copyright\s+(\(c\)|©|\d{4})|©).*$/gim;
const TITLE_LINE = /^\W*(the )?(MIT|ISC) licen[cs]e\W*(MIT\W*)?$/gim;

interface Manifest {
  name: string;
  license?: string;
  author?: string | {name: string};
  dependencies?: Record<string, string>;
}

function resolvePackageDirectory(name: string, parentDirectory: string): string {
  const searchPaths = createRequire(join(parentDirectory, 'package.json')).resolve.paths(
    `${name}/`,
  );
  const directory = searchPaths?.map(path => join(path, name)).find(path => existsSync(path));
  if (!directory) throw new Error(`Package "${name}" is not installed`);
  return directory;
}

/** Keyed by directory. Iterating a Set also visits what is added to it on the way. */
function readManifests(): Map<string, Manifest> {
  const manifests = new Map<string, Manifest>();
  const directories = new Set([ROOT_DIRECTORY]);
  for (const directory of directories) {
    const manifest: Manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
    if (!manifest.name.includes('aotoji')) manifests.set(directory, manifest);
    for (const name of Object.keys(manifest.dependencies ?? {}))
      if (!BUILD_TOOL.test(name)) directories.add(resolvePackageDirectory(name, directory));
  }
  return manifests;
}

function readNotice(directory: string, {name, license, author}: Manifest) {
  if (!license) throw new Error(`Package "${name}" declares no license`);
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName ? readFileSync(join(directory, fileName), 'utf8').replaceAll('\r', '') : '';
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return {
    name,
    license,
    copyright:
      text
        .match(COPYRIGHT_LINE)
        ?.map(line => line.trim())
        .join('\n') ??
      authorName ??
      '',
    // Unwraps the paragraphs, so that they reflow on a narrow screen.
    terms: text
      .replace(COPYRIGHT_LINE, '')
      .replace(TITLE_LINE, '')
      .trim()
      .split(/\n\s*\n/)
      .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
      .join('\n\n'),
  };
}

const manifests = readManifests().set(join(ROOT_DIRECTORY, 'assets/fonts'), {
  name: 'Noto Sans JP',
  license: 'OFL-1.1',
});
const notices = [...manifests].map(([directory, manifest]) => readNotice(directory, manifest));

// Identical terms are stored once. A package without a licence file borrows another's terms.
const groups = new Map<
  string,
  {licenseId: string; terms: string; copyrights: Record<string, string>}
>();
for (const {name, license, copyright, terms: ownTerms} of notices) {
  const terms =
    ownTerms || notices.find(other => other.license === license && other.terms)?.terms || license;
  const group = groups.get(foldText(terms)) ?? {licenseId: license, terms, copyrights: {}};
  groups.set(foldText(terms), {...group, copyrights: {...group.copyrights, [name]: copyright}});
}
const formatOptions = {...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH};
writeFileSync(OUTPUT_PATH, await format(JSON.stringify([...groups.values()]), formatOptions));
