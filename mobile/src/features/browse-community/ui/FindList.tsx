import type { Find } from '@pinecap/contracts/finds';
import { FindCard } from '@pinecap/mobile/entities/find';
import { PagedList, type PagedListProps } from '@pinecap/mobile/shared/paging';
import { useCaptions } from '../model/use-captions';

const SKELETON_CARD_HEIGHT = 250;

export function FindList(props: Omit<PagedListProps<Find>, 'renderItem'>) {
  const { formatFindCaption } = useCaptions();
  return (
    <PagedList
      renderItem={(find) => <FindCard find={find} caption={formatFindCaption(find)} />}
      skeletonRowHeight={SKELETON_CARD_HEIGHT}
      {...props}
    />
  );
}
