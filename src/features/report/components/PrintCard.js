import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Card, CheckRow, showFailure } from '@/shared/components';
import { printPage } from '@/shared/platform/print';
import { notesOf, printedWeek } from '../utils/printedWeek';

export function PrintCard(week) {
  const { t } = useTranslation();
  const [withNotes, setWithNotes] = useState(false);
  return (
    <Card title={t('report.print.title')}>
      <AppText look="note">{t('report.print.text')}</AppText>
      {notesOf(week.history).length > 0 && (
        <CheckRow label={t('report.print.withNotes')} checked={withNotes} onChange={setWithNotes} />
      )}
      <ActionButton
        compact
        kind="outline"
        icon="print"
        label={t('report.print.action')}
        onPress={() => printPage(printedWeek({ ...week, withNotes })).catch(showFailure)}
      />
    </Card>
  );
}
