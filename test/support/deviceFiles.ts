/** The browser's file service keeps files in IndexedDB. */
export function countDeviceFiles(page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('files'));
    return getResult(database.transaction('files').objectStore('files').count());
  });
}
