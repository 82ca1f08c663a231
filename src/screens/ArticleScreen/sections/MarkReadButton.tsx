import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Tag } from '../../../components/common/Tag';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectArticleStatus } from '../../../store/articles/selectors';
import { markArticleRead } from '../../../store/articles/thunks';
import { radii } from '../../../theme/spacing';

const READ_LABEL = 'You’ve read this';

export function MarkReadButton({ articleId }: { articleId: string }) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectArticleStatus(state, articleId));

  function markRead() {
    dispatch(markArticleRead(articleId));
    AccessibilityInfo.announceForAccessibility(READ_LABEL);
  }

  return status === 'read' ? (
    <Tag tone="success" icon="check-circle" label={READ_LABEL} style={styles.readLabel} />
  ) : (
    <Button testID="mark-read" icon="check" label="Mark read" onPress={markRead} />
  );
}

const styles = StyleSheet.create({
  readLabel: { minHeight: 50, justifyContent: 'center', borderRadius: radii.button },
});
