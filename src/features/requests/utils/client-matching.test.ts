import { createTestClient } from '@test/factories';
import { findMatchingClients } from './client-matching';

describe('findMatchingClients', () => {
  it('matches an e-mail address in another case', () => {
    const client = createTestClient({ email: 'Lea@Example.com' });

    const matches = findMatchingClients([client], { phone: null, email: 'lea@example.com' });

    expect(matches).toEqual([client]);
  });

  it.each([
    ['+33 6 39 98 12 34', '06.39.98.12.34'],
    ['06 39 98 12 34', '0033639981234'],
    ['+44 (0)7700 900123', '07700 900123'],
    ['(415) 555-0134', '+1 415 555 0134'],
  ])('matches the phone number %s with %s', (clientPhone, phone) => {
    const client = createTestClient({ phone: clientPhone });

    expect(findMatchingClients([client], { phone, email: null })).toEqual([client]);
  });

  it.each([
    ['+33 6 39 98 12 34', '+32 6 39 98 12 34'],
    ['06 39 98 12 34', '07 39 98 12 34'],
    ['06 39 98 12 34', '12 34'],
    [null, null],
  ])('does not match the phone number %s with %s', (clientPhone, phone) => {
    const client = createTestClient({ phone: clientPhone });

    expect(findMatchingClients([client], { phone, email: null })).toEqual([]);
  });
});
