import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Tag } from '../../../components/common/Tag';
import { Touchable } from '../../../components/common/Touchable';
import { CATEGORY_LABELS } from '../../../content/categories';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectIsSwapAvailable, selectPendingQuests } from '../../../store/quests/selectors';
import { swapQuest } from '../../../store/quests/thunks';

export function SwapControl() {
  const dispatch = useAppDispatch();
  const pendingQuests = useAppSelector(selectPendingQuests);
  const isSwapAvailable = useAppSelector(selectIsSwapAvailable);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isEnabled = isSwapAvailable && pendingQuests.length > 0;
  const label = isSwapAvailable ? 'Swap · 1 left' : 'Swap used';

  function swapAndClose(questId: string) {
    setIsSheetVisible(false);
    dispatch(swapQuest(questId));
  }

  return (
    <>
      <Touchable
        testID="swap"
        accessibilityLabel={label}
        disabled={!isEnabled}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Tag
          label={label}
          icon="swap-horizontal"
          tone={isEnabled ? 'accent' : 'neutral'}
          style={styles.pill}
        />
      </Touchable>
      <Sheet
        title="Swap a quest"
        message="Trade one for another from the same side of life. You have one swap a day."
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View style={styles.options}>
          {pendingQuests.map(({ quest, template }) => (
            <ListRow
              key={quest.id}
              testID="swap-option"
              icon={CATEGORY_LABELS[template.category].icon}
              tone={template.category}
              title={template.title}
              subtitle={`${CATEGORY_LABELS[template.category].label} · ${template.minutes} min`}
              onPress={() => swapAndClose(quest.id)}
            >
              <Icon name="swap-horizontal" />
            </ListRow>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  pill: { paddingHorizontal: 11, paddingVertical: 7 },
  // Cancels the side padding of `ListRow`, because the sheet is already padded.
  options: { marginHorizontal: -14 },
});
