import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Callout } from '../../../components/common/Callout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export function PuzzleAnswer({ answer }: { answer: string }) {
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(isRevealed ? answer : null);

  return isRevealed ? (
    <Callout icon="lightbulb-on-outline" tone="mental" text={answer} />
  ) : (
    <Button
      variant="tinted"
      icon="eye-outline"
      label="Reveal the answer"
      onPress={() => setIsRevealed(true)}
    />
  );
}
