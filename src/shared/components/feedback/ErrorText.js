import { useAnnouncement } from '../../hooks';
import { AppText } from '../layout/AppText';

export function ErrorText({ text }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText role="alert" look="note" color="sos">
      {text}
    </AppText>
  );
}
