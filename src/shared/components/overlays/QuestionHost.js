import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { arrange, size, space, tone } from '../../theme';
import { ActionButton } from '../controls/ActionButton';
import { AppText } from '../layout/AppText';
import { Card } from '../layout/Card';
import { answerQuestion, useQuestion } from './questions';

const dismiss = () => answerQuestion();

export function QuestionHost() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={dismiss}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <AppText role="heading" look="heading">
            {question.title}
          </AppText>
          <AppText color="quiet">{question.text}</AppText>
          {question.choices.map(({ value, ...button }) => (
            <ActionButton key={button.label} {...button} onPress={() => answerQuestion(value)} />
          ))}
          <ActionButton
            kind="outline"
            label={question.dismissLabel ?? t('common.cancel')}
            onPress={dismiss}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: tone.scrim },
  centre: { ...arrange.column, flexGrow: 1, justifyContent: 'center', paddingVertical: size.button },
  dialog: { padding: space.xl },
});
