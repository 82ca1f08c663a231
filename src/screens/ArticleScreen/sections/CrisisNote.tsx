import { Callout } from '../../../components/common/Callout';

export function CrisisNote() {
  return (
    <Callout
      icon="lifebuoy"
      text="In a crisis, or thinking of harming yourself? Call your emergency number now. If things stay hard, a doctor or therapist can help."
    />
  );
}
