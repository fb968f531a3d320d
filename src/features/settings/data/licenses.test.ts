import {dependencies} from '../../../../package.json';
import {listLicenseNotices} from './licenses';

test('npm run licenses has listed the font and every dependency of the app', () => {
  const listedNames = listLicenseNotices().map(notice => notice.name);
  const expectedNames = [
    'Noto Sans JP',
    ...Object.keys(dependencies).filter(name => !name.startsWith('@aotoji/')),
  ];

  expect(expectedNames.filter(name => !listedNames.includes(name))).toEqual([]);
});
