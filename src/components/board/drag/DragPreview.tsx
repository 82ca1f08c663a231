import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { BoardLayout } from '../../../rules/boardLayout';
import { radii } from '../../../theme/spacing';
import type { TaskItem } from '../../../types/task';
import { CARD_INSET, TaskCard } from '../TaskCard';
import type { TaskDrag } from './useTaskDrag';

interface DragPreviewProps {
  task: TaskItem;
  drag: TaskDrag;
  layout: BoardLayout;
}

/** A copy of the lifted card that follows the pointer above the lanes, which clip their cards. */
export function DragPreview({ task, drag, layout }: DragPreviewProps) {
  const styles = useStyles();
  const { position, previewOpacity } = drag;
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    return {
      opacity: previewOpacity.get(),
      transform: [
        { translateX: current ? current.pointer.x - current.cardOffset.x : 0 },
        { translateY: current ? current.pointer.y - current.cardOffset.y : 0 },
        { rotate: '-2deg' },
      ],
    };
  });

  return (
    <Animated.View
      testID="drag-preview"
      aria-hidden
      style={[styles.preview, { width: layout.laneWidth - 2 * CARD_INSET }, animatedStyle]}
    >
      <TaskCard task={task} arrangement={layout.arrangement} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.block,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    boxShadow: shadows.toast,
    pointerEvents: 'none',
  },
}));
