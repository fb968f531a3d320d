import {compareText} from '@aotoji/books/text';
// Written by `npm run licenses`.
import licenseGroups from './licenses.generated.json';

/** The libraries and the font that ship in the app, by name. */
export function listLicenseNotices() {
  return licenseGroups
    .flatMap(({copyrights, ...license}) =>
      Object.entries<string | undefined>(copyrights).map(([name, copyright]) => ({
        name,
        copyright,
        ...license,
      })),
    )
    .sort((left, right) => compareText(left.name.toLowerCase(), right.name.toLowerCase()));
}
