export const lightGradients = {
  signature: ['#5568D3', '#764BA2'],
  levelCard: ['#5568D3', '#764BA2'],
  panic: ['#FEDFC5', '#FCB69F'],
  xpBar: ['#FCB69F', '#FFECD2'],
  /** Background of Today: the header band colour fading into the page colour. */
  today: ['#EEEFF7', '#F8F8F8', '#F8F8F8', '#F8F8F8'],
  /** Background of Onboarding, the Player and Panic help. */
  wash: ['#F0F4FF', '#F8F9FF', '#FFF3E6'],
};

type Gradients = typeof lightGradients;

export const darkGradients: Gradients = {
  ...lightGradients,
  levelCard: ['#363F8F', '#5A3880'],
  today: ['#1A1C26', '#121212', '#121212', '#121212'],
  wash: ['#1A1A2E', '#15141F', '#1E1620'],
};
