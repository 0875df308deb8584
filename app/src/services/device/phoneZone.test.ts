import {phoneZone} from './phoneZone';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['GMT+0530', 'UTC'],
])('gives %s as %s', (timeZone, expected) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({timeZone});
  expect(phoneZone()).toBe(expected);
});
