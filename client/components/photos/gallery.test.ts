import type { QueuedPhoto } from '@/media/PhotoQueue';
import { createProgressPhoto } from '@/test/photoFactories';

import { buildGallery, formatInterval } from './gallery';

function createQueuedPhoto(id: string, date: string): QueuedPhoto {
  const taken_at = `${date}T08:00:00Z`;
  return { id, date, taken_at, sequence: 1, purpose: 'progress', refusal: null };
}

it('lists queued and uploaded photos together, newest first', () => {
  const uploaded = [createProgressPhoto({ id: 'uploaded', date: '2027-01-10' })];
  const queued = [createQueuedPhoto('old', '2027-01-01'), createQueuedPhoto('new', '2027-01-10')];

  const ids = buildGallery(uploaded, queued, []).map(({ id }) => id);

  expect(ids).toEqual(['new', 'uploaded', 'old']);
});

it('lists a photo once while it is both queued and uploaded', () => {
  const photo = createProgressPhoto();

  expect(buildGallery([photo], [createQueuedPhoto(photo.id, photo.date)], [])).toHaveLength(1);
});

it.each([
  ['2027-01-13', 80],
  ['2027-01-16', 81],
  ['2027-01-06', 82],
  ['2027-01-18', null],
])('gives a photo of %s the weight %s', (date, expectedKg) => {
  const weights = [
    { date: '2027-01-14', kg: 81 },
    { date: '2027-01-13', kg: 80 },
    { date: '2027-01-09', kg: 82 },
  ];

  expect(buildGallery([createProgressPhoto({ date })], [], weights)[0]?.weightKg).toBe(expectedKg);
});

it.each([
  ['2027-01-13', 'Same day'],
  ['2027-01-26', '13 days'],
  ['2027-04-07', '12 weeks'],
  ['2027-01-12', '1 day'],
])('formats the interval from 13 January to %s as "%s"', (date, expected) => {
  expect(formatInterval('2027-01-13', date)).toBe(expected);
});
