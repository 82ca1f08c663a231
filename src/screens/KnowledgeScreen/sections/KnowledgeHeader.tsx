import { IconButton } from '../../../components/common/IconButton';
import { TabHeader } from '../../../components/common/TabHeader';
import { useAppSelector } from '../../../hooks/store';
import { selectArticleCounts } from '../../../store/articles/selectors';

export function KnowledgeHeader({ onSearch }: { onSearch(): void }) {
  const { open, total, read } = useAppSelector(selectArticleCounts);
  return (
    <TabHeader
      icon="book-open-page-variant"
      title="Knowledge"
      summary={`${open} of ${total} articles open · ${read}\u00a0read`}
    >
      <IconButton icon="magnify" variant="raised" accessibilityLabel="Search" onPress={onSearch} />
    </TabHeader>
  );
}
