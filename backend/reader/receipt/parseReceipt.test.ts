import {receiptReadingSchema} from '@aotoji/books/records/receiptReading';
import {formatYen, sumYen} from '@aotoji/books/yen';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLines} from '../../../test/support/receiptText';

const REGISTRATION_NUMBER = 'T8999823456781';
const REGISTRATION_SPELLINGS = {
  'without a label': [REGISTRATION_NUMBER],
  'with hyphens': ['登録番号 T8-9998-2345-6781'],
  'with its T read as 1': ['登録番号 18999823456781'],
  'with its T read as ¥': ['¥8999823456781'],
  'wrapped onto the next line': ['登録番号 T', '8999823456781'],
};

for (const [name, lines] of Object.entries(REGISTRATION_SPELLINGS)) {
  test(`reads a registration number ${name}`, () => {
    assert.equal(parseLines(lines).registrationNumber, REGISTRATION_NUMBER);
  });
}

test('rejects a registration number with a wrong check digit', () => {
  assert.equal(parseLines(['登録番号 T8999823456787']).registrationNumber, null);
});

test('reads the phone number, not the fax number', () => {
  assert.equal(parseLines(['FAX 03-0123-9999', 'TEL 03(0123)4567']).phoneNumber, '0301234567');
});

const PAYMENTS = {
  'tendered and change': [['お預り|¥2,000', 'お釣り|¥900'], 'cash'],
  'a card beside a zero cash line': [['現金|¥0', 'クレジット|¥1,100'], 'card'],
  'a card printed as tendered': [['お預り|¥1,100', 'クレジット|¥1,100', 'お釣り|¥0'], 'card'],
  'a card slip without an amount': [['承認番号 0012345'], 'card'],
  'iD totaled under クレジット': [['クレジット|¥1,100', 'iD 売上票'], 'emoney'],
  'a transit card': [['交通系IC|¥1,100', '交通系残高|¥3,200'], 'emoney'],
  'a QR code': [['PayPay|¥1,100'], 'qr'],
  'the larger part of a split tender': [['nanaco支払|¥300', '現金|¥1,000', 'お釣り|¥200'], 'cash'],
  'an advertisement': [['クレジットカード会員募集中'], null],
  'preprinted choices': [['現金・カード・チケット'], null],
};

for (const [name, [lines, expectedPayment]] of Object.entries(PAYMENTS)) {
  test(`reports payment ${expectedPayment} for ${name}`, () => {
    assert.equal(parseLines(['合計|¥1,100', ...lines]).payment, expectedPayment);
  });
}

test('suggests accounts from the items, not from the boilerplate', () => {
  const lines = ['電話 03-0123-4567', '売上', '駐車料金|¥600', '印紙税申告納付'];
  assert.deepEqual(parseLines(lines).keywordAccountIds, ['travel']);
});

test('reads any consistent tax-exclusive receipt to the yen', () => {
  const baseYen = fc.integer({min: 50, max: 300_000});
  const property = fc.property(baseYen, baseYen, (base10, base8) => {
    const [tax10, tax8] = [Math.floor(base10 / 10), Math.floor((base8 * 8) / 100)];
    const totalYen = base10 + tax10 + base8 + tax8;
    const tenderedYen = Math.ceil(totalYen / 1000) * 1000;
    const figures = {
      小計: base10 + base8,
      '10%対象': base10,
      '外税10%': tax10,
      '8%対象': base8,
      '外税8%': tax8,
      合計: totalYen,
      お預り: tenderedYen,
      お釣り: tenderedYen - totalYen,
    };
    const {amountYen, total10, total8} = parseLines(
      Object.entries(figures).map(([label, value]) => `${label}|${formatYen(value)}`),
    );
    assert.deepEqual([amountYen, total10, total8], [totalYen, base10 + tax10, base8 + tax8]);
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});

test('any text gives a valid reading whose parts add up to the total', () => {
  const label = fc.constantFrom(
    '合計',
    '小計',
    '8%対象',
    '10%対象',
    '消費税',
    '外税8%',
    '非課税',
    '軽油税',
    '値引',
    'ポイント',
    'お預り',
    'お釣',
    '現金',
    '',
  );
  const amount = fc.oneof(
    fc.nat(30),
    fc.nat(30).map(value => value * 100),
    fc.maxSafeNat(),
  );
  const line = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.tuple(label, amount).map(([text, value]) => `${text}|${formatYen(value)}`),
    },
    {
      weight: 1,
      arbitrary: fc.string({unit: fc.constantFrom(...'0123456789¥,.-/年月日円%R T店あA')}),
    },
  );
  const property = fc.property(fc.array(line, {maxLength: 20, size: 'max'}), lines => {
    const {amountYen, parts} = receiptReadingSchema.parse(parseLines(lines));
    assert.ok(parts.length === 0 || sumYen(parts, part => part.amountYen) === amountYen);
  });
  fc.assert(property, {seed: 1, numRuns: 500});
});
