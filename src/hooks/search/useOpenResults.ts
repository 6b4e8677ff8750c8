import { useNavigation } from '@react-navigation/native';

import { saveSearch } from '../../store/search';
import type { Search } from '../../utils/search/searches';

/** Returns the function that saves a search and shows it, in the stack's Results if it has one. */
export function useOpenResults(): (search: Search) => void {
  const navigation = useNavigation();
  return (search) => {
    saveSearch(search);
    navigation.navigate('Results', { search }, { pop: true });
  };
}
