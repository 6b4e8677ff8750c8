import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ResumeCheckoutCard } from '../../components/checkout/ResumeCheckoutCard';
import {
  Screen,
  ScrollContent,
  usePictureHeader,
  useRefreshControl,
} from '../../components/common';
import { AssistantButton } from '../../components/home/AssistantButton';
import { HomeCatalogue } from '../../components/home/HomeCatalogue';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HERO_HEIGHT, HomeHero } from '../../components/home/HomeHero';
import { LastSearchCard } from '../../components/home/LastSearchCard';
import { SearchBar } from '../../components/home/SearchBar';
import { useHomePage } from '../../hooks/home/useHomePage';
import { useSearchDateExpiry } from '../../hooks/search/useSearchDateExpiry';
import { useSearchStore } from '../../store/search';

export function HomeScreen(): ReactNode {
  const query = useHomePage();
  const lastSearch = useSearchStore((state) => state.lastSearch);
  const { headerMode, onScroll } = usePictureHeader(HERO_HEIGHT);
  const refreshControl = useRefreshControl(query.refetch, useSafeAreaInsets().top);
  useSearchDateExpiry(query.data?.today);

  return (
    <Screen headerMode={headerMode}>
      <HomeHeader isOpaque={headerMode === 'opaque'} />
      <ScrollContent testID="home-content" onScroll={onScroll} refreshControl={refreshControl}>
        <HomeHero />
        <SearchBar />
        <AssistantButton />
        <ResumeCheckoutCard />
        {lastSearch && <LastSearchCard search={lastSearch} />}
        <HomeCatalogue query={query} />
      </ScrollContent>
    </Screen>
  );
}
