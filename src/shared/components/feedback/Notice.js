import { StyleSheet, View } from 'react-native';
import { panel, space } from '../../theme';
import { ButtonRow } from '../controls/ActionButton';
import { IconLine } from '../layout/IconLine';

/** A banner. `actions` are what the user can do about it. */
export function Notice({ icon = 'info', color = 'info', text, actions }) {
  return (
    <View role="status" style={styles.notice}>
      <IconLine icon={icon} color={color}>
        {text}
      </IconLine>
      {actions && <ButtonRow buttons={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { ...panel.inset, padding: space.md, gap: space.md } });
