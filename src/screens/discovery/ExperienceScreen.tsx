import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceCalendar } from '../../components/calendar/PriceCalendar';
import { ListingDetail } from '../../components/discovery/ListingDetail';
import { ListingPrice } from '../../components/discovery/ListingPrice';
import { PageFallback } from '../../components/discovery/PageFallback';
import { Section } from '../../components/ui';
import { useExperience } from '../../hooks/discovery/useExperience';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import type { IsoDate } from '../../utils/dates';

export function ExperienceScreen({ route }: ScreenProps<'Experience'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateWithArticle } = useFormatters();
  const query = useExperience(route.params.experienceId);
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);

  if (!query.data) {
    return <PageFallback title={t('discovery.experiences.title')} query={query} />;
  }
  const { name, countryName, priceFromCents, today, dates } = query.data;
  const prices = dates.map(({ date, available, adultPriceCents }) => ({
    date,
    priceCents: available ? adultPriceCents : null,
  }));
  const selectedDay = prices.find(({ date }) => date === selectedDate);

  const price = selectedDay ? (
    <ListingPrice
      label={t('discovery.experiences.priceOnDate', {
        date: formatDate(selectedDay.date, 'shortWithWeekday'),
      })}
      priceCents={selectedDay.priceCents}
    />
  ) : (
    <ListingPrice label={t('discovery.experiences.priceFrom')} priceCents={priceFromCents} />
  );
  const requestText = selectedDay
    ? t('discovery.experiences.requestWithDate', {
        name,
        countryName,
        date: formatDateWithArticle(selectedDay.date, 'longWithYear'),
      })
    : t('discovery.experiences.request', { name, countryName });

  return (
    <ListingDetail item={query.data} price={price} requestText={requestText}>
      <Section
        title={t('discovery.experiences.calendarTitle')}
        subtitle={t('discovery.experiences.calendarHint')}
      >
        <PriceCalendar
          prices={prices}
          minDate={today}
          maxDate={dates.at(-1)?.date ?? today}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      </Section>
    </ListingDetail>
  );
}
