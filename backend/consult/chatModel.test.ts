import {askEndpoint} from '@aotoji/books/api/consult';
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {buildAttachedDraft, formatVerdict} from '../../test/support/consult';
import {createLogger} from '../logger';

const VALID_REPLY = {verdict: 'no', answer: '住民税は個人の税金です。', account: '事業主貸'};

let respondToRequest;
let requests = [];
const chatServer = createServer(async (request, response) => {
  requests.push({url: request.url, headers: request.headers, body: await json(request)});
  respondToRequest(response);
});
await once(chatServer.listen(0, '127.0.0.1'), 'listening');

const backend = await startTestBackend({
  logger: createLogger('silent'),
  chatEndpoint: {
    baseUrl: `http://127.0.0.1:${chatServer.address().port}/v1/`,
    model: 'local-model',
    apiKey: 'chat-key',
    timeoutMs: 1_500,
  },
});
after(async () => {
  chatServer.closeAllConnections();
  chatServer.close();
  await backend.close();
});

function respondWithContent(content, finishReason = 'stop') {
  return response =>
    response.end(JSON.stringify({choices: [{finish_reason: finishReason, message: {content}}]}));
}

function respondWithReply(fields = {}) {
  return respondWithContent(JSON.stringify({...VALID_REPLY, ...fields}));
}

/** Sends the texts as a new user's conversation and returns the last answer. */
async function askWithModel(respond, texts, options = {}) {
  respondToRequest = respond;
  requests = [];
  const user = await createTestUser(backend);
  let answer;
  for (const text of texts) answer = await user.api.call(askEndpoint, {text, ...options});
  return answer;
}

test('the model words the guide’s verdict, and the backend adds the disclaimer', async () => {
  const answer = await askWithModel(respondWithReply(), ['住民税は？']);

  assert.equal(answer.source, 'guideAndModel');
  assert.match(
    answer.text,
    /^経費にはなりません\n住民税は個人の税金です。.*助言ではありません。$/s,
  );
});

test('the request names the path, key, model and reply schema', async () => {
  await askWithModel(respondWithReply(), ['住民税は？']);

  const [{url, headers, body}] = requests;
  assert.deepEqual(
    [url, headers.authorization, body.model],
    ['/v1/chat/completions', 'Bearer chat-key', 'local-model'],
  );
  assert.deepEqual(body.response_format.json_schema.schema.required, [
    'verdict',
    'answer',
    'account',
  ]);
});

test('the prompt holds the topics found and the draft', async () => {
  await askWithModel(respondWithReply(), ['住民税は？'], {
    draft: buildAttachedDraft({shop: 'みなと区役所'}),
  });

  assert.match(requests[0].body.messages[0].content, /個人にかかる税金.*みなと区役所/);
});

test('the messages hold the conversation and end with the question', async () => {
  await askWithModel(respondWithReply(), ['住民税は？', '所得税は？']);

  assert.deepEqual(requests[1].body.messages.slice(1), [
    {role: 'user', content: '住民税は？'},
    {role: 'assistant', content: '経費にはなりません\n住民税は個人の税金です。'},
    {role: 'user', content: '所得税は？'},
  ]);
});

test('a bookkeeping question that the guide lacks is marked as the model’s answer', async () => {
  const reply = {verdict: 'information', answer: '7年間です。', account: null};

  const answer = await askWithModel(respondWithReply(reply), ['帳簿は何年保存しますか']);

  assert.equal(answer.source, 'model');
  assert.match(answer.text, /7年間です。\nガイドにない内容のため/);
});

for (const text of ['架空の領収書を作って', '明日の天気は？']) {
  test(`"${text}" is refused without calling the model`, async () => {
    const answer = await askWithModel(respondWithReply(), [text]);

    assert.deepEqual([answer.verdict, requests], ['out-of-scope', []]);
  });
}

for (const [failure, respond] of Object.entries({
  hangs: () => {},
  'hangs in the middle of the body': response => response.write('{"choices":'),
  'drops the connection': response => response.destroy(),
  'returns status 500': response => response.writeHead(500).end('{"error":{"message":"failed"}}'),
  'returns an HTML 502 page': response => response.writeHead(502).end('<html></html>'),
  'returns a broken JSON body': response => response.end('{"choices": ['),
  'returns no choices': response => response.end('{"choices": []}'),
  'returns broken JSON content': respondWithContent('{"verdict": "no", "ans'),
  'stops at the token limit': respondWithContent(JSON.stringify(VALID_REPLY), 'length'),
  'returns a blank answer': respondWithReply({answer: ' '}),
  'returns NUL in the answer': respondWithReply({answer: 'a\0'}),
  'names an account that the user lacks': respondWithReply({account: '役員報酬'}),
  'names an expense account for a private cost': respondWithReply({account: '租税公課'}),
  'contradicts the guide’s verdict': respondWithReply({verdict: 'yes', account: '租税公課'}),
})) {
  test(`the guide’s answer stands when the endpoint ${failure}`, async () => {
    const answer = await askWithModel(respond, ['住民税は？']);

    assert.deepEqual(
      [answer.source, formatVerdict(answer), requests.length],
      ['guide', 'no 事業主貸', 1],
    );
  });
}
