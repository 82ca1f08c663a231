import { useState } from 'react';
import { AppSlider } from '../../../components/common/AppSlider';
import { IconButton } from '../../../components/common/IconButton';
import { Sheet } from '../../../components/common/Sheet';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { settingsChanged } from '../../../store/events';
import { selectSettings } from '../../../store/profile/selectors';

const LABEL = 'Voice volume';

export function VolumeControl() {
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const percent = useAppSelector(state => Math.round(selectSettings(state).volume * 100));
  return (
    <>
      <IconButton
        variant="raised"
        icon={percent === 0 ? 'volume-off' : 'volume-medium'}
        accessibilityLabel={LABEL}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={LABEL}
        message={`${percent}%`}
        closeLabel="Done"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppSlider
          testID="player-volume"
          accessibilityLabel={LABEL}
          value={percent}
          step={5}
          onValueChange={value => dispatch(settingsChanged({ volume: value / 100 }))}
        />
      </Sheet>
    </>
  );
}
