import { useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { ArticleBrowser } from './sections/ArticleBrowser';
import { KnowledgeHeader } from './sections/KnowledgeHeader';
import { KnowledgeMap } from './sections/KnowledgeMap';
import { ViewModeControl, type ViewMode } from './sections/ViewModeControl';

export function KnowledgeScreen() {
  const [viewMode, setViewMode] = useState<ViewMode>('map');
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  function changeViewMode(nextMode: ViewMode) {
    setViewMode(nextMode);
    setFocusRequestCount(0);
  }

  function startSearch() {
    setViewMode('list');
    setFocusRequestCount(count => count + 1);
  }

  return (
    <Screen hasHeaderBand header={<KnowledgeHeader onSearch={startSearch} />} isScrollable={false}>
      <ViewModeControl value={viewMode} onChange={changeViewMode} />
      {viewMode === 'map' ? (
        <KnowledgeMap />
      ) : (
        <ArticleBrowser focusRequestCount={focusRequestCount} />
      )}
    </Screen>
  );
}
