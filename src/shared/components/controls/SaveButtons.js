import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrors, useTask } from '../../hooks';
import { arrange } from '../../theme';
import { ErrorText } from '../feedback/ErrorText';
import { ActionButton } from './ActionButton';
import { RoundButton } from './RoundButton';

/** The end of a form. It says why a save failed, since the field at fault may be out of sight. */
export function SaveButtons({ label, errors = {}, onSave, onDelete }) {
  const { t } = useTranslation();
  const task = useTask((action) => action());
  return (
    <>
      <ErrorText text={task.error ?? (hasErrors(errors) && t('fields.checkAbove'))} />
      <View style={styles.row}>
        {onDelete && (
          <RoundButton icon="trash" label={t('common.delete')} onPress={() => task.run(onDelete)} />
        )}
        <ActionButton
          label={label ?? t('common.save')}
          style={styles.save}
          onPress={() => task.run(onSave)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: arrange.row, save: { flex: 1 } });
