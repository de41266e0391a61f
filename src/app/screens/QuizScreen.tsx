import { useState, type ReactElement } from 'react';

import { Quiz } from '@/features/quiz/components/Quiz';

import type { ScreenProps } from '../routes';

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement {
  const [retake] = useState(() => navigation.canGoBack());
  return retake ? (
    <Quiz onDone={navigation.goBack} onLeave={navigation.goBack} />
  ) : (
    <Quiz onDone={() => navigation.replace('Home')} />
  );
}
