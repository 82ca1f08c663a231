import { AchievementGrid } from '../../../components/achievements/AchievementGrid';
import { formatEarnedCount } from '../../../components/achievements/formatEarnedCount';
import { useAppSelector } from '../../../hooks/store';
import { pickFeaturedAchievements } from '../../../rules/achievements';
import { selectAchievementStatuses } from '../../../store/achievements/selectors';
import { SectionCard } from './SectionCard';
import { SeeAllLink } from './SeeAllLink';

const FEATURED_COUNT = 4;

export function AchievementsCard() {
  const statuses = useAppSelector(selectAchievementStatuses);
  return (
    <SectionCard
      title="Achievements"
      count={formatEarnedCount(statuses)}
      control={<SeeAllLink screen="Achievements" />}
    >
      <AchievementGrid
        statuses={pickFeaturedAchievements(statuses, FEATURED_COUNT)}
        variant="compact"
      />
    </SectionCard>
  );
}
