import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Closes a sheet when its screen loses focus, as it would otherwise cover Panic help. */
export function useSheetVisibility() {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => navigation.addListener('blur', () => setIsVisible(false)), [navigation]);
  return [isVisible, setIsVisible] as const;
}
