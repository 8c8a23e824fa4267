import { SearchScreen } from '@pinecap/mobile/screens/search';

export const searchScreens = {
  Search: SearchScreen,
};
