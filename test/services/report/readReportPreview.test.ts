import { readReportPreview } from '@/services/report';

import { createInMemoryDiaryRepository } from '../../fakes/inMemoryDiaryRepository';
import { buildEntry, buildSnapshot } from '../../support/factories';

/** `entryCounts` holds the days from May 1. The range is May 6 to 9. */
async function listSparseDates(entryCounts) {
  const entries = entryCounts.flatMap((length, index) =>
    Array.from({ length }, () => buildEntry({ date: `2026-05-0${index + 1}` })),
  );
  const repository = createInMemoryDiaryRepository();
  await repository.mergeSnapshot(buildSnapshot({ entries }));
  const preview = await readReportPreview(repository, {
    startDate: '2026-05-06',
    endDate: '2026-05-09',
  });
  return preview.sparseDays.map((day) => day.date);
}

test('lists the logged days with fewer than half the usual entries', async () => {
  expect(await listSparseDates([8, 8, 8, 8, 1, 4, 3, 0, 8])).toEqual(['2026-05-07']);
});

test('takes usualEntryCount from earlier days too', async () => {
  expect(await listSparseDates([8, 8, 8, 8, 8, 1, 1])).toEqual(['2026-05-07', '2026-05-06']);
});

test('lists no day of a user who logs one entry a day', async () => {
  expect(await listSparseDates([1, 1, 1, 1, 1, 1, 9, 1, 1])).toEqual([]);
});
