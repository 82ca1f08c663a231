import { useState } from 'react';
import { useField } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Touchable } from '../../../components/common/Touchable';
import { THINKING_TRAPS, type ThinkingTrap } from '../../../content/thinkingTraps';
import { ThinkingTrapTags } from './ThinkingTrapTags';

interface TrapOptionProps {
  trap: ThinkingTrap;
  isSelected: boolean;
  onPress(): void;
}

function TrapOption({ trap, isSelected, onPress }: TrapOptionProps) {
  return (
    <Touchable
      testID={`diary-trap-${trap.id}`}
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={`${trap.label}. ${trap.description}`}
      onPress={onPress}
    >
      <ListRow title={trap.label} subtitle={trap.description}>
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'control' : 'outline'}
          size={26}
        />
      </ListRow>
    </Touchable>
  );
}

export function ThinkingTrapsField() {
  const { input } = useField<string[]>('thinkingTraps', { subscription: { value: true } });
  const [isExpanded, setIsExpanded] = useState(false);
  const trapIds = input.value;

  function toggleTrap(trapId: string) {
    input.onChange(
      trapIds.includes(trapId) ? trapIds.filter(id => id !== trapId) : [...trapIds, trapId],
    );
  }

  return (
    <>
      <AppText variant="small" color="secondaryText">
        Choose any that fit, or skip them.
      </AppText>
      <Button
        testID="diary-traps"
        variant="tinted"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={isExpanded ? 'Hide the list' : 'Choose from the list'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? (
        <View style={styles.options}>
          {THINKING_TRAPS.map(trap => (
            <TrapOption
              key={trap.id}
              trap={trap}
              isSelected={trapIds.includes(trap.id)}
              onPress={() => toggleTrap(trap.id)}
            />
          ))}
        </View>
      ) : (
        <ThinkingTrapTags trapIds={trapIds} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the side padding of `ListRow`, because the card is already padded.
  options: { marginHorizontal: -14 },
});
