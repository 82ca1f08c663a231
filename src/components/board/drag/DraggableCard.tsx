import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TaskCard, type TaskCardProps } from '../TaskCard';
import type { TaskDrag } from './useTaskDrag';

interface DraggableCardProps extends Required<TaskCardProps> {
  isLifted: boolean;
  createGesture: TaskDrag['createGesture'];
}

export const DraggableCard = memo(function DraggableCardView(props: DraggableCardProps) {
  const { task, arrangement, isLifted, createGesture, onOpen } = props;
  const gesture = useMemo(() => createGesture(task), [createGesture, task]);
  // A lifted card stays mounted, because unmounting it would cancel its gesture.
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View style={[styles.card, isLifted && styles.lifted]}>
        <TaskCard task={task} arrangement={arrangement} onOpen={isLifted ? undefined : onOpen} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 6 },
  lifted: { opacity: 0.35 },
});
