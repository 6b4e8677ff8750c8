import { render, screen, userEvent } from '@testing-library/react-native';

import { PriceCalendar } from './PriceCalendar';
import '../../i18n';
import { ThemeProvider } from '../../theme';

const PRICES = [
  { date: '2027-06-11', priceCents: null },
  { date: '2027-06-12', priceCents: 80_001 },
  { date: '2027-06-15', priceCents: 77_900 },
  { date: '2027-07-03', priceCents: 50_000 },
];

function renderCalendar({ fontScale = 1, ...props } = {}) {
  render(
    <ThemeProvider isDark={false} fontScale={fontScale}>
      <PriceCalendar
        prices={PRICES}
        minDate="2027-06-05"
        maxDate="2027-07-31"
        selectedDate={null}
        onSelectDate={jest.fn()}
        {...props}
      />
    </ThemeProvider>,
  );
}

const getDay = (name) => screen.getByRole('radio', { name });

test('a day shows its price rounded up to whole euros', () => {
  renderCalendar();

  expect(getDay(/^sabato 12 giugno, 800,01/)).toHaveTextContent(/801\s€/);
});

test('the lowest price of the visible month is marked', () => {
  renderCalendar();

  expect(getDay(/prezzo più basso/)).toHaveAccessibleName(/^martedì 15 giugno/);
});

test('an unavailable day is labelled and disabled', () => {
  renderCalendar();

  expect(getDay('venerdì 11 giugno, non disponibile')).toBeDisabled();
});

test('a day before minDate is labelled as unavailable', () => {
  renderCalendar();

  expect(getDay(/^venerdì 4 giugno/)).toHaveAccessibleName(/non disponibile$/);
});

test('canSelectEmptyDays enables days without a price from minDate on', () => {
  renderCalendar({ canSelectEmptyDays: true });

  expect(getDay(/^venerdì 4 giugno/)).toBeDisabled();
  expect(getDay(/^sabato 5 giugno/)).toBeEnabled();
});

test('the previous month is disabled in the month of minDate', () => {
  renderCalendar();

  expect(screen.getByRole('button', { name: 'Mese precedente' })).toBeDisabled();
});

test('the next month is disabled in the month of maxDate', async () => {
  renderCalendar();

  await userEvent.press(screen.getByRole('button', { name: 'Mese successivo' }));

  expect(screen.getByRole('button', { name: 'Mese successivo' })).toBeDisabled();
});

test('a selected date in the past opens the first priced month', () => {
  renderCalendar({ selectedDate: '2027-01-10' });

  expect(screen.getByRole('heading', { name: 'giugno 2027' })).toBeOnTheScreen();
});

test('large text lists only the days that have content', () => {
  renderCalendar({ fontScale: 2 });

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('large text lists the empty days when they can be selected', () => {
  renderCalendar({ fontScale: 1.3, canSelectEmptyDays: true });

  expect(getDay('giovedì 10 giugno, nessuna partenza')).toBeEnabled();
});

test('the legend names the only day with the lowest price', () => {
  renderCalendar();

  expect(screen.getByText('Prezzo più basso: mar 15')).toBeOnTheScreen();
});

test('the legend gives the lowest price when several days share it', () => {
  renderCalendar({ prices: [...PRICES, { date: '2027-06-22', priceCents: 77_900 }] });

  expect(screen.getByText('Prezzo più basso: 779,00 €')).toBeOnTheScreen();
});
