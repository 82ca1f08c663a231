import { getTreeStage } from '../rules/levels';

export function getCelebrationTexts(level: number): { title: string; message: string } {
  const stage = getTreeStage(level);
  return {
    title: `You reached level ${level}`,
    message: stage.firstLevel === level ? `New stage: ${stage.name}` : 'Your tree is growing',
  };
}
