import * as fs from '@dr.pogodin/react-native-fs';
import {setStringAsync} from 'expo-clipboard';
import {printToFileAsync} from 'expo-print';
import Share from 'react-native-share';
import type {ShareService} from '../types';
import {prepareDestination} from './files';
import {toAbsolutePath, toFileUri, toSafeFileName} from './paths';

const A4_POINTS = {portrait: {width: 595, height: 842}, landscape: {width: 842, height: 595}};
/** Only iOS reads these; Android takes its margins from the document's @page rule. */
const MARGIN_POINTS = {top: 36, right: 30, bottom: 36, left: 30};

const shareFile: ShareService['shareFile'] = async ({uri, name, mime}) => {
  // On Android only the cache directory can be shared. The copy also gives the file its name.
  const sharedPath = await prepareDestination(
    `${fs.CachesDirectoryPath}/share/${toSafeFileName(name)}`,
  );
  await fs.copyFile(toAbsolutePath(uri), sharedPath);
  await Share.open({url: toFileUri(sharedPath), type: mime, failOnCancel: false});
};

export const phoneShare: ShareService = {
  shareFile,
  async sharePdf({html, fileName, orientation}) {
    const {uri} = await printToFileAsync({html, ...A4_POINTS[orientation], margins: MARGIN_POINTS});
    await shareFile({uri, name: fileName, mime: 'application/pdf'});
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
