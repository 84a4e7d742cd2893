import { findDecimalSeparators, parseAmountCents } from '../src/imports/cells/parse-amount.js';
import { inferDateOrder, parseDate } from '../src/imports/cells/parse-date.js';
import { parsePhone } from '../src/imports/cells/parse-phone.js';
import { parseTime, parseTimeRange } from '../src/imports/cells/parse-time.js';
import { parseWholeNumber } from '../src/imports/cells/parse-whole-number.js';

describe('parseAmountCents', () => {
  it.each([
    ['1200', 120_000],
    ['1200,5', 120_050],
    ['1 200,50 €', 120_050],
    ['1\u202f200,50', 120_050],
    ['1.200,50', 120_050],
    ['$1,200.50', 120_050],
    ['£1,200', 120_000],
    ["CHF 1'200.-", 120_000],
    ['1200 euros TTC', 120_000],
    ['12€50', 1_250],
    ['1.2005E+03', 120_050],
    [1200.5, 120_050],
    [1.234, 123],
  ])('reads %j as %i cents', (cell, expectedCents) => {
    expect(parseAmountCents(cell, new Set())).toBe(expectedCents);
  });

  it.each(['TBC', 'about 1200', '12.3456', '0.125', '1,200,50', '30%'])('refuses %j', (cell) => {
    expect(() => parseAmountCents(cell, new Set())).toThrow("isn't an amount");
  });

  it.each(['-50', '(50.00)', -50])('refuses the negative amount %j', (cell) => {
    expect(() => parseAmountCents(cell, new Set())).toThrow('is negative');
  });

  it('refuses 1.200 in a file that uses the point for decimals', () => {
    const decimalSeparators = findDecimalSeparators(['950.50', '1.200']);

    expect(() => parseAmountCents('1.200', decimalSeparators)).toThrow('is unclear');
  });
});

describe('parseWholeNumber', () => {
  it.each(['1200', 'x1200', '1 200 pcs', '1,200', '1200,00', '1.2E+03'])('reads %j', (cell) => {
    expect(parseWholeNumber(cell)).toBe(1200);
  });

  it.each(['2.5', 1.234, 'about 2'])('refuses %j', (cell) => {
    expect(parseWholeNumber(cell)).toBeUndefined();
  });
});

describe('parseDate', () => {
  it.each([
    '2027-06-19',
    '2027/06/19',
    '19/06/2027',
    '6/19/27',
    '19.06.2027',
    '19-Jun-27',
    'Saturday, June 19th, 2027',
    'sam. 19 juin 2027',
    '2027-06-19T20:00:00',
    '19/06/2027 à 20h30',
    '46557',
    46_557,
  ])('reads %j as 19 June 2027', (cell) => {
    expect(parseDate(cell, undefined)).toBe('2027-06-19');
  });

  it.each(['31/02/2027', '19 June', 'June 2027', '19 jui 2027', '19-20/06/2027', 'TBC', 2027])(
    'refuses %j',
    (cell) => {
      expect(() => parseDate(cell, 'dayFirst')).toThrow("isn't a date");
    },
  );

  it('infers no order from a column that has dates in both', () => {
    expect(inferDateOrder(['19/06/2027', '06/19/2027', '03/04/2027'])).toBeUndefined();
  });
});

describe('parseTime', () => {
  it.each([
    ['20:30', '20:30'],
    ['20h30', '20:30'],
    ['20 H', '20:00'],
    ['20.30', '20:30'],
    ['20:30:00', '20:30'],
    ['8:30 PM', '20:30'],
    ['8 p.m.', '20:00'],
    ['12:15 AM', '00:15'],
    ['12pm', '12:00'],
    ['24:00', '00:00'],
    ['Minuit', '00:00'],
    [0.75, '18:00'],
    [20.3, '20:30'],
  ])('reads %j as %s', (cell, expectedTime) => {
    expect(parseTime(cell)).toBe(expectedTime);
  });

  it.each(['8', '25:00', '20:75', '13 PM', 'late'])('refuses %j', (cell) => {
    expect(() => parseTime(cell)).toThrow("isn't a time");
  });
});

describe('parseTimeRange', () => {
  it('reads a start and an end from one cell', () => {
    expect(parseTimeRange('20h – 2h30')).toEqual({ startTime: '20:00', endTime: '02:30' });
  });

  it('refuses a range with PM on its end only', () => {
    expect(() => parseTimeRange('7:00-11:00 PM')).toThrow('only one of its times');
  });

  it('refuses a range with PM on its start only', () => {
    expect(() => parseTimeRange('7:00 PM - 11:00')).toThrow('only one of its times');
  });
});

describe('parsePhone', () => {
  it('restores the leading zero of a number cell in France', () => {
    expect(parsePhone(639_981_234, 'Europe/Paris')).toBe('0639981234');
  });

  it('adds no zero in a country whose numbers have none', () => {
    expect(parsePhone(2_125_550_123, 'America/New_York')).toBe('2125550123');
  });

  it('refuses a number that a spreadsheet has rounded', () => {
    expect(() => parsePhone('3.36E+10', 'Europe/Paris')).toThrow('has lost digits');
  });
});
