import { listActivityEntries } from './activityEntries';

it('lists a change that synced late under the day on which it was made', () => {
  const events = [
    { id: 'late', at: '2027-01-08T17:00:00' },
    { id: 'second', at: '2027-01-09T10:00:00' },
    { id: 'first', at: '2027-01-09T10:00:00' },
  ];

  expect(listActivityEntries(events)).toMatchObject([
    { event: { id: 'second' }, isFirstOfDay: true, isLastOfDay: false },
    { event: { id: 'first' }, isFirstOfDay: false, isLastOfDay: true },
    { event: { id: 'late' }, isFirstOfDay: true, isLastOfDay: true },
  ]);
});

it('lists the sale of a last piece once', () => {
  const sale = { reason: 'Sold', at: '2027-01-09T10:00:00' };
  const events = [
    { ...sale, type: 'status', newValue: 'sold' },
    { ...sale, type: 'qty', newValue: '0' },
  ];

  expect(listActivityEntries(events)).toMatchObject([{ event: { type: 'qty' } }]);
});
