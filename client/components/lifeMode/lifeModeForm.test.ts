import { createLifeMode } from '@/test/factories';

import { createLifeModeSchema } from './lifeModeForm';

it('keeps a running trip’s equipment for an illness', () => {
  const trip = createLifeMode({ equipment: ['dumbbells'] });

  const operation = createLifeModeSchema('2027-01-13', [trip]).parse({
    mode: 'illness',
    start_date: '2027-01-13',
    end_date: '2027-01-16',
    equipment: null,
    is_full_rest: false,
  });

  expect(operation.equipment).toEqual(['dumbbells']);
});
