import { GoScreen } from '@pinecap/mobile/screens/go';
import { SpotDetailScreen } from '@pinecap/mobile/screens/spot-detail';
import { SpotEditScreen } from '@pinecap/mobile/screens/spot-edit';
import { SpotImportScreen } from '@pinecap/mobile/screens/spot-import';

export const spotsScreens = {
  SpotEdit: SpotEditScreen,
  SpotDetail: SpotDetailScreen,
  SpotImport: SpotImportScreen,
  Go: GoScreen,
};
