import * as fs from '@dr.pogodin/react-native-fs';
import {phoneFiles} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
  mkdir: async () => undefined,
  moveFile: jest.fn(),
  uploadFiles: jest.fn(),
  downloadFile: jest.fn(),
}));

const TRANSFER = {path: 'user/receipt.jpg', url: 'https://api.example.com/evidence', headers: {}};
const UPLOAD = {...TRANSFER, mime: 'image/jpeg', fields: {}};

test('an upload that the backend refuses resolves to its status and body', async () => {
  const error = Object.assign(new Error('Unauthorized'), {result: {statusCode: 401, body: '{}'}});
  fs.uploadFiles.mockReturnValue({jobId: 1, promise: Promise.reject(error)});
  await expect(phoneFiles.uploadFile(UPLOAD)).resolves.toEqual({status: 401, body: '{}'});
});

test('an upload rejects on a network failure as Android reports it', async () => {
  fs.uploadFiles.mockReturnValue({jobId: 1, promise: Promise.reject(new Error('Broken pipe'))});
  await expect(phoneFiles.uploadFile(UPLOAD)).rejects.toThrow('Broken pipe');
});

test('an upload rejects on a network failure as iOS reports it', async () => {
  fs.uploadFiles.mockReturnValue({jobId: 1, promise: Promise.resolve({jobId: 1, body: ''})});
  await expect(phoneFiles.uploadFile(UPLOAD)).rejects.toThrow('no response');
});

test('a download rejects when iOS reports it as resumable', async () => {
  fs.downloadFile.mockImplementation(({resumable}) => ({
    jobId: 1,
    promise: new Promise(() => resumable({jobId: 1})),
  }));
  await expect(phoneFiles.downloadFile(TRANSFER)).rejects.toThrow('interrupted');
});

test('an error response to a download is not stored', async () => {
  fs.downloadFile.mockReturnValue({jobId: 1, promise: Promise.resolve({statusCode: 404})});
  await phoneFiles.downloadFile(TRANSFER);
  expect(fs.moveFile).not.toHaveBeenCalled();
});
