import { ActivityIndicator } from 'react-native-paper';
import { paperTheme } from '../../theme';

/** Always beside a text that says what is going on. */
export const Spinner = (props) => <ActivityIndicator aria-hidden theme={paperTheme} {...props} />;
