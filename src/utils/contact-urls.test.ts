import { createEmailUrl, createPhoneUrl } from './contact-urls';

describe('createPhoneUrl', () => {
  it.each([
    ['+33 6 39 98 12 34', 'tel:+33639981234'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['(555) 010-0199 ext. 12', 'tel:5550100199'],
    ['06 39 98 12 34 / 04 65 71 20 40', 'tel:0639981234'],
    ['030/23125 123', 'tel:03023125123'],
    ['(+33) 6 39 98 12 34', 'tel:+33639981234'],
    ['(555) 010\u20110199', 'tel:5550100199'],
  ])('dials "%s"', (phone, expected) => {
    expect(createPhoneUrl(phone)).toBe(expected);
  });
});

describe('createEmailUrl', () => {
  it('keeps an address from adding a header', () => {
    expect(createEmailUrl('lea@example.com?bcc=x')).toBe('mailto:lea@example.com%3Fbcc%3Dx');
  });
});
