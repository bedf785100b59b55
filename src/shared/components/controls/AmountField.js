import { currencySign } from '../../utils';
import { AppText } from '../layout/AppText';
import { TextField } from './TextField';

export function AmountField({ currency, ...props }) {
  return (
    <TextField
      inputMode="decimal"
      trailing={<AppText color="quiet">{currencySign(currency)}</AppText>}
      {...props}
    />
  );
}
