import { t } from '@/i18n';
import { showOverlay } from '@/stores/overlays';

import { Button, type ButtonKind } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  body: string;
}

interface Answer<T> {
  value: T;
  label: string;
  kind: ButtonKind;
}

/** Resolves with the chosen answer, or with undefined for Cancel, which is always offered. */
export const ask = <const T,>(
  { title, body }: Question,
  answers: Answer<T>[],
): Promise<T | undefined> =>
  showOverlay<T>((close) => (
    <Dialog
      title={title}
      buttons={
        <>
          {answers.map(({ value, label, kind }) => (
            <Button key={label} label={label} kind={kind} onPress={() => close(value)} />
          ))}
          <Button label={t('common.cancel')} kind="plain" onPress={close} />
        </>
      }
    >
      <Text tone="muted" centred>
        {body}
      </Text>
    </Dialog>
  ));

/** Asks before something is destroyed. */
export const confirm = (question: Question, label: string): Promise<true | undefined> =>
  ask(question, [{ value: true, label, kind: 'danger' }]);
