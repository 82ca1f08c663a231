import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppSelector } from '../../../hooks/store';
import { BLOCKS_PER_CYCLE } from '../../../rules/pomodoro';
import { selectTimer } from '../../../store/pomodoro/selectors';
import type { PomodoroPhase, PomodoroTimer } from '../../../types/pomodoro';

const PHASE_HINTS: Record<PomodoroPhase, string> = {
  work: 'Choose one task and stay with it. The timer keeps going if you leave or lock your phone.',
  shortBreak: 'Stretch, refill your glass or look at something far away.',
  longBreak: 'Step away for a proper rest. A new round begins after this break.',
};

function BlockDot({ index, timer }: { index: number; timer: PomodoroTimer }) {
  if (index < timer.completedBlockCount) {
    return <Icon name="check-circle" color="control" />;
  }
  const isCurrent = timer.phase === 'work' && index === timer.completedBlockCount;
  return isCurrent ? (
    <Icon name="record-circle-outline" color="control" />
  ) : (
    <Icon name="circle-outline" color="outline" />
  );
}

export function CycleCard() {
  const timer = useAppSelector(selectTimer);
  return (
    <Card style={styles.card}>
      <SectionHeader title={`${timer.completedBlockCount} of ${BLOCKS_PER_CYCLE} blocks done`}>
        <View style={styles.dots}>
          {Array.from({ length: BLOCKS_PER_CYCLE }, (_, index) => (
            <BlockDot key={index} index={index} timer={timer} />
          ))}
        </View>
      </SectionHeader>
      <AppText variant="label" weight="medium" color="secondaryText">
        {PHASE_HINTS[timer.phase]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginTop: 8 },
  dots: { flexDirection: 'row', gap: 3 },
});
