import { useTranslation } from 'react-i18next';
import { Button, Text } from '../common';
import type { Question } from './useSheets';

export function QuestionBody({
  question,
  answer,
}: {
  question: Question;
  answer(yes: boolean): void;
}) {
  const { t } = useTranslation();
  const { message, accept, decline = t('common.cancel'), risky } = question;
  const answers = [
    { label: accept, yes: true },
    ...(decline === null ? [] : [{ label: decline, yes: false }]),
  ];
  if (risky) answers.reverse();

  return (
    <>
      {message ? (
        <Text quiet centred>
          {message}
        </Text>
      ) : null}
      {answers.map(({ label, yes }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => answer(yes)}
        />
      ))}
    </>
  );
}
