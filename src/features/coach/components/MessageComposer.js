import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText, RoundButton, liftToasts } from '@/shared/components';
import { arrange, corner, panel, size, space, tone } from '@/shared/theme';

const stayClearOfToasts = () => liftToasts(size.button);

export function MessageComposer({ text, error, canSend, onChangeText, onSend }) {
  const { t } = useTranslation();
  useFocusEffect(stayClearOfToasts);
  return (
    <View style={styles.composer}>
      <ErrorText text={error} />
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('coach.message')}
          placeholder={t('coach.placeholder')}
          placeholderTextColor={tone.quiet}
          selectionColor={tone.held}
          keyboardAppearance="dark"
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <RoundButton
          kind="primary"
          icon="send"
          label={t('coach.send')}
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { ...arrange.column, gap: space.xs, paddingBottom: space.sm },
  row: { ...arrange.row, alignItems: 'flex-end' },
  input: {
    ...panel.field,
    flex: 1,
    minHeight: size.target,
    maxHeight: 140,
    paddingVertical: 10,
    borderRadius: corner.card + 2,
    ...arrange.growing,
  },
});
