import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton, TextField } from '@/shared/components';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField label={t('account.email')} inputMode="email" autoComplete="email" {...AS_TYPED} {...props} />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const action = isShown ? 'hide' : 'show';
  return (
    <TextField
      label={t('account.password')}
      secureTextEntry={!isShown}
      trailing={
        <RoundButton
          kind="bare"
          icon={action}
          label={t(`account.${action}`)}
          onPress={() => setShown(!isShown)}
        />
      }
      {...AS_TYPED}
      {...props}
    />
  );
}
