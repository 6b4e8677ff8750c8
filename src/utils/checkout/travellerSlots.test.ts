import { createSlots, prefillTravellers, reassignTravellers } from './travellerSlots';
import { createTravellerValues, EMPTY_TRAVELLER_VALUES } from '../travellers/travellers';

const RETURN_DATE = '2027-06-19';
const ADULT = { firstName: 'Giulia', lastName: 'Rossi', birthDate: '1990-03-14' };
const CHILD_AGED_1 = { firstName: 'Zoe', lastName: 'Rossi', birthDate: '2026-02-01' };
const CHILD_AGED_5 = { firstName: 'Sofia', lastName: 'Rossi', birthDate: '2022-02-01' };

test.each([
  { childAges: [5], expectedNames: ['Giulia', 'Sofia'] },
  { childAges: [4], expectedNames: ['Giulia', 'Sofia'] },
  { childAges: [4, 5], expectedNames: ['Giulia', '', 'Sofia'] },
  { childAges: [10], expectedNames: ['Giulia', ''] },
])(
  'prefills one adult and children aged $childAges with $expectedNames',
  ({ childAges, expectedNames }) => {
    const slots = createSlots({ adultCount: 1, childAges });
    const emptyTravellers = slots.map(() => EMPTY_TRAVELLER_VALUES);

    const travellers = prefillTravellers(
      emptyTravellers,
      slots,
      [CHILD_AGED_5, ADULT],
      RETURN_DATE,
    );

    expect(travellers.map(({ firstName }) => firstName)).toEqual(expectedNames);
  },
);

test('does not prefill over typed text', () => {
  const typedTravellers = [{ ...EMPTY_TRAVELLER_VALUES, firstName: 'An' }];

  expect(prefillTravellers(typedTravellers, [{ childAge: null }], [ADULT], RETURN_DATE)).toEqual(
    typedTravellers,
  );
});

test('keeps a typed child in a child slot when the party gains an adult', () => {
  const travellers = reassignTravellers(
    [ADULT, CHILD_AGED_5].map(createTravellerValues),
    createSlots({ adultCount: 1, childAges: [5] }),
    createSlots({ adultCount: 2, childAges: [5] }),
  );

  expect(travellers.map(({ firstName }) => firstName)).toEqual(['Giulia', '', 'Sofia']);
});

test.each([
  { childAges: [5], expectedNames: ['Giulia', 'Sofia'] },
  { childAges: [9, 5], expectedNames: ['Giulia', 'Zoe', 'Sofia'] },
  { childAges: [9, 1], expectedNames: ['Giulia', 'Sofia', 'Zoe'] },
])(
  'moves typed children aged 1 and 5 to slots aged $childAges as $expectedNames',
  ({ childAges, expectedNames }) => {
    const travellers = reassignTravellers(
      [ADULT, CHILD_AGED_1, CHILD_AGED_5].map(createTravellerValues),
      createSlots({ adultCount: 1, childAges: [1, 5] }),
      createSlots({ adultCount: 1, childAges }),
    );

    expect(travellers.map(({ firstName }) => firstName)).toEqual(expectedNames);
  },
);
