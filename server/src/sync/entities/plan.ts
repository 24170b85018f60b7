import { createReferences, type EntityDefinitions } from '../entityDefinition';

export const planEntities: EntityDefinitions<'profiles' | 'goals' | 'chapters'> = {
  profiles: { typeName: 'Profile' },
  goals: { typeName: 'Goal' },
  chapters: { typeName: 'Chapter', getReferences: (chapter) => createReferences('goals', [chapter.goalId]) },
};
